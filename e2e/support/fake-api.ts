import type { Page, Request } from '@playwright/test';

import { API_URL } from './environment';

type ApiRoute = 'lesson' | 'image' | 'flashcards';

interface Fault {
  route: ApiRoute;
  kind: 'rate_limited' | 'daily_limit_exceeded' | 'safety' | 'unavailable' | 'slow_reply' | 'invalid_output';
  requestCount?: number;
  panelIndex?: number;
  minPanelIndex?: number;
  delaySeconds?: number;
  retryAfterSeconds?: number;
}

/** The body of `PUT /dev/faults`. */
interface FaultSettings {
  textDelaySeconds?: number;
  imageDelaySeconds?: number;
  faults?: Fault[];
}

/** Controls the API's `FakeProvider` and records the requests that the app sends. */
export class FakeApi {
  private readonly requests: Request[] = [];

  constructor(private readonly page: Page) {
    page.on('request', (request) => this.requests.push(request));
  }

  /** Replaces every earlier fault. Both delays are 0 unless given. */
  async setFaults(settings: FaultSettings): Promise<void> {
    await this.page.request.put(`${API_URL}/dev/faults`, {
      data: { textDelaySeconds: 0, imageDelaySeconds: 0, ...settings },
      failOnStatusCode: true,
    });
  }

  resetFaults(): Promise<void> {
    return this.setFaults({});
  }

  /** Returns the JSON bodies sent to `route` since the test began, across relaunches. */
  getRequestBodies(route: ApiRoute): Record<string, unknown>[] {
    return this.requests
      .filter((request) => request.method() === 'POST' && request.url() === `${API_URL}/v1/${route}`)
      .map((request) => request.postDataJSON());
  }
}
