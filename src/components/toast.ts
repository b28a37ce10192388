import Toast from 'react-native-toast-message';
import { announceMessage } from './announceMessage';

export interface ToastOptions {
  title: string;
  /** A second line, such as the to-do's text. */
  detail?: string;
  isError?: boolean;
  onUndo?: () => void;
}

const VISIBLE_MS = 3000;

/** Leaves time to reach Undo or to read an error. */
const EXTENDED_VISIBLE_MS = 6000;

export function showToast(options: ToastOptions): void {
  const { title, detail, isError, onUndo } = options;
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: onUndo || isError ? EXTENDED_VISIBLE_MS : VISIBLE_MS,
  });
  announceMessage(detail ? `${title}. ${detail}` : title);
}

export function hideToast(): void {
  Toast.hide();
}

/** Returns a rejection handler that tells the user what failed. */
export function createErrorToastHandler(title: string) {
  return (error: unknown): void => {
    console.warn(title, error);
    showToast({ title, detail: 'Please try again.', isError: true });
  };
}
