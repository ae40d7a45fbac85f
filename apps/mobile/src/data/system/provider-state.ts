import { observable } from '@legendapp/state';

import type { ProviderNotice } from '@/services/provider-notice';
import type { Services } from '@/services/services';

export function createProviderState({ loadProviderNotice }: Services) {
  const notice$ = observable<ProviderNotice | null>(null);

  /** Without an answer there is no notice, so the learner is told that material goes to OpenAI. */
  async function refreshNotice(): Promise<void> {
    notice$.set((await loadProviderNotice?.().catch(() => null)) ?? null);
  }

  return { notice$, refreshNotice };
}
