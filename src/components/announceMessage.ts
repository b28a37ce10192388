import { AccessibilityInfo } from 'react-native';

/** Queued, because VoiceOver drops an announcement when the focus moves. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}
