import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { usePhone } from '../hooks/usePhone';
import { useRootNavigation } from './useRootNavigation';

/** The handlers with which a to-do row opens a screen. */
export function useRowNavigation() {
  const navigation = useRootNavigation();
  const { device } = usePhone();
  return useMemo(
    () => ({
      onEdit: (todoId: string) => navigation.navigate('Edit', { todoId }),
      onPostpone: (todoId: string) => {
        device.playHaptic('selection');
        // Search's keyboard would cover the sheet.
        Keyboard.dismiss();
        navigation.navigate('Postpone', { todoId });
      },
    }),
    [device, navigation],
  );
}
