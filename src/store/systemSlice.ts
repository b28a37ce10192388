import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarProblem } from '../domain/calendar';
import type { LaunchTarget } from '../domain/launch';
import type {
  PermissionKind,
  PermissionStatus,
} from '../services/PermissionService';

export interface ClockReading {
  nowMs: number;
  is24Hour: boolean;
}

interface SystemState {
  /** Replaced on each tick and clock change, so that displayed times follow. */
  clock: ClockReading;
  /** A status is absent until it has been read. */
  permissions: Partial<Record<PermissionKind, PermissionStatus>>;
  calendarProblem: CalendarProblem | null;
  /** The screen that a shortcut asked for, until navigation has opened it. */
  launchTarget: LaunchTarget | null;
}

const INITIAL_STATE: SystemState = {
  clock: { nowMs: 0, is24Hour: false },
  permissions: {},
  calendarProblem: null,
  launchTarget: null,
};

/** What the app last read from the phone. */
export const systemSlice = createSlice({
  name: 'system',
  initialState: INITIAL_STATE,
  reducers: {
    clockRead(state, action: PayloadAction<ClockReading>) {
      state.clock = action.payload;
    },
    permissionRead(
      state,
      action: PayloadAction<{ kind: PermissionKind; status: PermissionStatus }>,
    ) {
      state.permissions[action.payload.kind] = action.payload.status;
    },
    calendarProblemChanged(
      state,
      action: PayloadAction<CalendarProblem | null>,
    ) {
      state.calendarProblem = action.payload;
    },
    launchTargetChanged(state, action: PayloadAction<LaunchTarget | null>) {
      state.launchTarget = action.payload;
    },
  },
});

export const {
  clockRead,
  permissionRead,
  calendarProblemChanged,
  launchTargetChanged,
} = systemSlice.actions;
