import type { ProviderNotice } from '@/services/provider-notice';
import type { Services } from '@/services/services';

const DEMO_NOTICE: ProviderNotice = { title: 'Demo with no AI key', message: 'Stories and art are samples' };

/** Makes Create say so when the dev API has no key. */
export function addDemoNotice(services: Services): Services {
  async function loadProviderNotice(): Promise<ProviderNotice | null> {
    const response = await fetch(`${services.apiUrl}/dev/provider`);
    const { isFake } = (await response.json()) as { isFake?: boolean };
    return isFake ? DEMO_NOTICE : null;
  }
  return { ...services, loadProviderNotice };
}
