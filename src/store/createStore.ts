import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { Repository } from '../storage/createRepository';
import { settingsSlice } from './settingsSlice';
import { systemSlice } from './systemSlice';
import { todosReducer } from './todosSlice';

export interface ThunkContext {
  services: Services;
  repository: Repository;
  /** Brings reminders, calendar and widgets up to date. Never rejects. */
  runSync: () => Promise<void>;
}

const rootReducer = combineReducers({
  todos: todosReducer,
  settings: settingsSlice.reducer,
  system: systemSlice.reducer,
});

export function createStore(context: ThunkContext) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks visit every to-do on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
