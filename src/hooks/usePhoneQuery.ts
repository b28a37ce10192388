import { useCallback, useEffect, useState } from 'react';
import type { AppThunk } from '../store/createStore';
import { usePhone } from './usePhone';
import { useAppDispatch, useAppSelector } from './useStore';

type QueryResult<T> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: T };

export interface PhoneQuery<T> {
  result: QueryResult<T>;
  reload: () => void;
}

/**
 * Reads state that the phone owns. It reads again on foreground and when a
 * permission or setting changes. `createThunk` must be a stable function.
 */
export function usePhoneQuery<T>(
  createThunk: () => AppThunk<Promise<T>>,
): PhoneQuery<T> {
  const dispatch = useAppDispatch();
  const { device } = usePhone();
  const permissions = useAppSelector(state => state.system.permissions);
  const settings = useAppSelector(state => state.settings.values);
  const [result, setResult] = useState<QueryResult<T>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount(count => count + 1), []);

  useEffect(() => device.onForeground(reload), [device, reload]);

  useEffect(() => {
    let isCurrent = true;
    dispatch(createThunk()).then(
      value => isCurrent && setResult({ status: 'ready', value }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [createThunk, dispatch, permissions, settings, reloadCount]);

  return { result, reload };
}
