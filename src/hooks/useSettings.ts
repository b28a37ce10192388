import type { Settings } from '../domain/settings';
import { selectSettings } from '../store/selectors';
import { updateSettings } from '../store/settingsThunks';
import { createErrorToastHandler } from '../components/toast';
import { useAppDispatch, useAppSelector } from './useStore';

export const showSettingError = createErrorToastHandler(
  "Couldn't save that setting",
);

export function useSettings() {
  const dispatch = useAppDispatch();
  return {
    settings: useAppSelector(selectSettings),
    changeSettings: (changes: Partial<Settings>) => {
      dispatch(updateSettings(changes)).catch(showSettingError);
    },
  };
}
