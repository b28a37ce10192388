import { SECOND_MS } from '../../src/domain/durations';
import {
  createFakePhone,
  type FakePhone,
} from '../../test/fakes/createFakePhone';
import type { PhoneState } from '../../test/fakes/phoneState';
import { createScenarioState } from './createScenarioState';
import type { PreviewQuery } from './parseQuery';

interface SavedPhone {
  state: PhoneState;
  /** The real time at which `state.nowMs` last advanced. */
  lastTickMs: number;
}

interface PersistentPhone {
  phone: FakePhone;
  /** Discards the saved state and reloads the page. */
  resetPhone: () => void;
}

/** Each combination of scenario parameters has its own phone in `localStorage`. */
export function createPersistentPhone(query: PreviewQuery): PersistentPhone {
  const { scenario, platform, timeZone, currentTime } = query;
  const key = ['jotbell', scenario, platform, timeZone, currentTime].join(':');
  const savedText = localStorage.getItem(key);
  const saved =
    savedText === null
      ? { state: createScenarioState(query), lastTickMs: Date.now() }
      : (JSON.parse(savedText) as SavedPhone);
  const phone = createFakePhone(saved.state);
  let { lastTickMs } = saved;

  function followRealTime(): void {
    const realTimeMs = Date.now();
    phone.advanceClock(realTimeMs - lastTickMs);
    lastTickMs = realTimeMs;
  }

  function savePhone(): void {
    const value: SavedPhone = { state: phone.state, lastTickMs };
    localStorage.setItem(key, JSON.stringify(value));
  }

  if (currentTime === undefined) {
    followRealTime();
    setInterval(followRealTime, SECOND_MS);
  }
  // Browsers send this before a reload, and when a tab is hidden or closed.
  document.addEventListener('visibilitychange', savePhone);

  return {
    phone,
    resetPhone() {
      document.removeEventListener('visibilitychange', savePhone);
      localStorage.removeItem(key);
      location.reload();
    },
  };
}
