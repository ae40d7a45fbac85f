import { useValue } from '@legendapp/state/react';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { ProviderNotice } from '@/services/provider-notice';

import { useAppData } from './use-app-data';

/** Refreshes the notice whenever the screen gains focus. */
export function useProviderNotice(): ProviderNotice | null {
  const { notice$, refreshNotice } = useAppData().provider;
  useFocusEffect(useCallback(() => void refreshNotice(), [refreshNotice]));
  return useValue(notice$);
}

/** Returns `note`, which says what is sent to OpenAI, unless the provider's notice makes it untrue. */
export function usePrivacyNote(note: string): string {
  const notice = useProviderNotice();
  return notice ? `${notice.title}. Nothing is sent to OpenAI.` : note;
}
