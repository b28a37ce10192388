import { formatRealertInterval } from '../../domain/formatRepeat';
import { formatMinutes } from '../../domain/formatTime';
import {
  EVENT_MINUTES_OPTIONS,
  REALERT_INTERVAL_OPTIONS,
  type Settings,
} from '../../domain/settings';
import type { ChoiceSetting } from '../../navigation/routes';

interface SettingChoice<Value> {
  title: string;
  description: string;
  options: { value: Value; label: string }[];
}

export const SETTING_CHOICES: {
  [Key in ChoiceSetting]: SettingChoice<Settings[Key]>;
} = {
  theme: {
    title: 'Theme',
    description: "System follows your phone's light or dark mode.",
    options: [
      { value: 'system', label: 'System' },
      { value: 'light', label: 'Light' },
      { value: 'dark', label: 'Dark' },
    ],
  },
  eventMinutes: {
    title: 'Event length',
    description: 'For new events, and for existing ones when they next move.',
    options: EVENT_MINUTES_OPTIONS.map(value => ({
      value,
      label: formatMinutes(value),
    })),
  },
  defaultRealertIntervalMinutes: {
    title: 'Alert again',
    description:
      "New to-dos keep alerting until they're done. You can change it for each one.",
    options: [null, ...REALERT_INTERVAL_OPTIONS].map(value => ({
      value,
      label: formatRealertInterval(value),
    })),
  },
};
