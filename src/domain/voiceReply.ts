import { formatSpokenTime } from './formatTime';
import type { TimeContext } from './localTime';
import { MAX_TEXT_LENGTH } from './todoText';

export const BLANK_TEXT_REPLY = 'Opening Quick Add.';

export const LONG_TEXT_REPLY = `Nothing was added. A to-do can have ${MAX_TEXT_LENGTH} characters at most.`;

export function formatVoiceReply(
  dueAtMs: number,
  canNotify: boolean,
  time: TimeContext,
): string {
  const dueTime = formatSpokenTime(dueAtMs, time);
  if (dueAtMs <= time.nowMs) {
    return `Added for ${dueTime}, which has already passed.`;
  }
  return canNotify
    ? `Added, reminding at ${dueTime}`
    : `Added for ${dueTime}, but notifications are off, so Jotbell can't remind you.`;
}
