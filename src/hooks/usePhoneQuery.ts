import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { AppThunk } from '../store/createStore';
import { useAppDispatch, useAppSelector } from './useStore';

type QueryResult<T> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: T };

export interface PhoneQuery<T> {
  result: QueryResult<T>;
  reload: () => void;
}

/**
 * Reads state that the phone owns. While the screen is focused it reads again
 * on each clock tick, on foreground and when a permission changes.
 * `createThunk` must be a stable function.
 */
export function usePhoneQuery<T>(
  createThunk: () => AppThunk<Promise<T>>,
): PhoneQuery<T> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const clock = useAppSelector(state => state.system.clock);
  const permissions = useAppSelector(state => state.system.permissions);
  const [result, setResult] = useState<QueryResult<T>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);
  const reload = () => setReloadCount(count => count + 1);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    let isCurrent = true;
    dispatch(createThunk()).then(
      value => isCurrent && setResult({ status: 'ready', value }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [createThunk, dispatch, isFocused, clock, permissions, reloadCount]);

  return { result, reload };
}
