export const SHORTCUT_SOURCES = [
  'actionButton',
  'backTap',
  'controlCenter',
  'lockButton',
  'voice',
  'widget',
  'inApp',
] as const;

export type ShortcutSource = (typeof SHORTCUT_SOURCES)[number];

/** A link, shortcut, widget tap or notification tap, as native code reports it. */
export interface LaunchRequest {
  url: string;
  /** Text shared by another app, or an empty string. */
  sharedText: string;
  source: ShortcutSource;
}

export interface ShortcutLaunch {
  source: ShortcutSource;
  prefillText: string | null;
}

export type LaunchTarget =
  | ({ screen: 'quickAdd' } & ShortcutLaunch)
  | { screen: 'edit'; todoId: string }
  | { screen: 'list'; problem: 'malformed' | 'tooLong' | null };

/** Text up to this length opens in Quick Add, where it can be shortened. */
const MAX_PREFILL_LENGTH = 10_000;

/** Percent-encoding turns one UTF-16 code unit into nine characters at most. */
const MAX_URL_LENGTH = 10 * MAX_PREFILL_LENGTH;

const ADD_URL_PATTERN = /^(?:app|jotbell):\/\/add\/?(?:\?([^#]*))?(?:#.*)?$/is;
const TODO_URL_PATTERN = /^(?:app|jotbell):\/\/todo\/([\w-]{1,64})\/?$/i;
const TEXT_PARAMETER_PATTERN = /(?:^|&)text=([^&]*)/;

export function getTodoUrl(todoId: string): string {
  return `jotbell://todo/${todoId}`;
}

/** Returns the id in a `jotbell://todo/<id>` link, or null for any other. */
export function parseTodoUrl(url: string): string | null {
  return TODO_URL_PATTERN.exec(url)?.[1] ?? null;
}

/** Returns null when the percent-encoding is invalid. */
function decodeTextParameter(query: string): string | null {
  const encodedText = TEXT_PARAMETER_PATTERN.exec(query)?.[1] ?? '';
  try {
    return decodeURIComponent(encodedText.replaceAll('+', ' '));
  } catch {
    return null;
  }
}

/** Decides which screen any other launch request opens. No request saves anything. */
export function parseLaunchRequest({
  url,
  sharedText,
  source,
}: LaunchRequest): LaunchTarget {
  if (url.length > MAX_URL_LENGTH) {
    return { screen: 'list', problem: 'tooLong' };
  }
  const addMatch = ADD_URL_PATTERN.exec(url);
  if (!addMatch) {
    return { screen: 'list', problem: null };
  }
  const text = sharedText || decodeTextParameter(addMatch[1] ?? '');
  if (text === null) {
    return { screen: 'list', problem: 'malformed' };
  }
  if (text.length > MAX_PREFILL_LENGTH) {
    return { screen: 'list', problem: 'tooLong' };
  }
  return { screen: 'quickAdd', source, prefillText: text.trim() || null };
}
