import { formatMinutes } from './formatTime';
import { MONDAY_TO_FRIDAY, type RepeatRule, type RepeatUnit } from './repeat';

/** Indexed by ISO weekday minus one. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const SINGLE_INTERVAL_LABELS: Record<RepeatUnit, string> = {
  hour: 'Hourly',
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

function isWeekdaysRule({ interval, weekdays }: RepeatRule): boolean {
  return interval === 1 && weekdays.join() === MONDAY_TO_FRIDAY.join();
}

/** "Daily", "Weekdays", "Weekly" or "Every 2 weeks". */
export function formatRepeatShort(rule: RepeatRule): string {
  if (isWeekdaysRule(rule)) {
    return 'Weekdays';
  }
  return rule.interval === 1
    ? SINGLE_INTERVAL_LABELS[rule.unit]
    : `Every ${rule.interval} ${rule.unit}s`;
}

/** Also names the chosen days: "Weekly on Mon, Thu". */
export function formatRepeat(rule: RepeatRule): string {
  if (rule.weekdays.length === 0 || isWeekdaysRule(rule)) {
    return formatRepeatShort(rule);
  }
  const dayNames = rule.weekdays.map(weekday =>
    WEEKDAY_NAMES[weekday - 1]?.slice(0, 3),
  );
  return `${formatRepeatShort(rule)} on ${dayNames.join(', ')}`;
}

/** "Off" or "Every 5 min". */
export function formatRealertInterval(intervalMinutes: number | null): string {
  return intervalMinutes === null
    ? 'Off'
    : `Every ${formatMinutes(intervalMinutes)}`;
}
