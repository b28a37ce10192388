import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    values: DEFAULT_SETTINGS,
    isLoaded: false,
    areUnreadable: false,
  },
  reducers: {
    settingsChanged: (
      _state,
      action: PayloadAction<{ values: Settings; areUnreadable: boolean }>,
    ) => ({ ...action.payload, isLoaded: true }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
