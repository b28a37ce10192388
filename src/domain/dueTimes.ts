import { HOUR_MS, MINUTE_MS } from './durations';
import { getLocalHourMs, type TimeContext } from './localTime';

export const SNOOZE_MS = 10 * MINUTE_MS;

export const FORM_PRESETS = ['in15Minutes', 'in1Hour', 'tomorrow'] as const;

export type Preset = (typeof FORM_PRESETS)[number] | 'thisEvening';

export const PRESET_LABELS: Record<Preset, string> = {
  in15Minutes: '+15 min',
  in1Hour: '+1 h',
  thisEvening: 'This evening',
  tomorrow: 'Tomorrow 9:00',
};

/** Fifteen minutes from now, rounded up to a whole minute. */
export function getDefaultDueAtMs(nowMs: number): number {
  return Math.ceil((nowMs + 15 * MINUTE_MS) / MINUTE_MS) * MINUTE_MS;
}

export function getPresetDueAtMs(
  preset: Preset,
  { nowMs, zone }: TimeContext,
): number {
  switch (preset) {
    case 'in15Minutes':
      return nowMs + 15 * MINUTE_MS;
    case 'in1Hour':
      return nowMs + HOUR_MS;
    case 'thisEvening':
      return getLocalHourMs(nowMs, zone, { dayOffset: 0, hour: 18 });
    case 'tomorrow':
      return getLocalHourMs(nowMs, zone, { dayOffset: 1, hour: 9 });
  }
}

/** "This evening" is offered only while it is still ahead. */
export function listPostponePresets(time: TimeContext): Preset[] {
  const presets: Preset[] = [
    'in15Minutes',
    'in1Hour',
    'thisEvening',
    'tomorrow',
  ];
  return presets.filter(preset => getPresetDueAtMs(preset, time) > time.nowMs);
}
