import { useEffect } from 'react';
import { announceMessage } from '../components/announceMessage';

/** Has a screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      announceMessage(message);
    }
  }, [message]);
}
