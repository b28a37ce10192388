import {
  APP_CALENDAR_COLOR,
  APP_CALENDAR_TITLE,
} from '../../src/domain/calendar';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { Todo } from '../../src/domain/todo';
import { addCalendar } from '../../test/fakes/calendarDatabase';
import { createPhoneState, type PhoneState } from '../../test/fakes/phoneState';
import { createSampleTodos } from './createSampleTodos';
import { getTimeContext } from './getTimeContext';
import type { PreviewQuery } from './parseQuery';

function createStoredValues(todos: Todo[]): PhoneState['storage'] {
  return {
    formatVersion: '1',
    settings: JSON.stringify({ ...DEFAULT_SETTINGS, isFirstRunComplete: true }),
    ...Object.fromEntries(
      todos.map(todo => [`todo:${todo.id}`, JSON.stringify(todo)]),
    ),
  };
}

function addPersonalCalendars(state: PhoneState): void {
  addCalendar(state, {
    title: 'Family',
    color: '#F59E0B',
    accountKind: 'google',
  });
  addCalendar(state, {
    title: 'Home',
    color: '#3B82F6',
    accountKind: 'other',
    accountName: state.platform === 'ios' ? 'iCloud' : 'Outlook',
  });
  addCalendar(state, { title: 'Personal', color: '#8B5CF6' });
}

export function createScenarioState(query: PreviewQuery): PhoneState {
  const { platform, timeZone, currentTime = Date.now() } = query;
  const state = createPhoneState({ platform, timeZone, nowMs: currentTime });
  switch (query.scenario) {
    case 'empty':
      state.storage = createStoredValues([]);
      break;
    case 'sample':
      state.storage = createStoredValues(
        createSampleTodos(getTimeContext(state)),
      );
      addCalendar(state, {
        title: APP_CALENDAR_TITLE,
        color: APP_CALENDAR_COLOR,
        accountKind: 'google',
      });
      addPersonalCalendars(state);
      break;
    case 'first-run':
      state.permissions = {
        notifications: 'undetermined',
        calendar: 'undetermined',
        exactAlarms: platform === 'android' ? 'denied' : 'granted',
      };
      addPersonalCalendars(state);
      break;
  }
  return state;
}
