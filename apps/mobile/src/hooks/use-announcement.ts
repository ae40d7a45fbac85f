import { useEffect } from 'react';

import { announceMessage } from '@/lib/announce';

/** Announces `message` to screen readers on mount and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
