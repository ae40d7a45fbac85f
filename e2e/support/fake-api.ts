import type { Page, Request } from '@playwright/test';

import type { ErrorCode } from '@/data/api/generated';

import { API_URL } from './environment';

type ApiRoute = 'lesson' | 'image' | 'flashcards' | 'explanation' | 'corrections';

interface Fault {
  route: ApiRoute;
  kind: ErrorCode | 'slow_reply';
  requestCount?: number;
  panelIndex?: number;
  minPanelIndex?: number;
  /** Applies in mid-stream, once the lesson has this many panels. */
  afterPanelCount?: number;
  delaySeconds?: number;
  retryAfterSeconds?: number;
}

/** The body of `PUT /dev/faults`. */
interface FaultSettings {
  /** The time until the first character. */
  textDelaySeconds?: number;
  /** `null` sends the text at once. */
  charactersPerSecond?: number | null;
  imageDelaySeconds?: number;
  faults?: Fault[];
}

/** Returns a live provider's pace, with every duration multiplied by `timeScale`. */
export function getLivePace(timeScale = 1): FaultSettings {
  return {
    textDelaySeconds: 2 * timeScale,
    charactersPerSecond: 290 / timeScale,
    imageDelaySeconds: 10 * timeScale,
  };
}

/** Controls the API's `FakeProvider` and records the requests that the app sends. */
export class FakeApi {
  private readonly requests: Request[] = [];

  constructor(private readonly page: Page) {
    page.on('request', (request) => this.requests.push(request));
  }

  /** Replaces every earlier fault. Replies are immediate unless a pace is given. */
  async setFaults(settings: FaultSettings): Promise<void> {
    await this.page.request.put(`${API_URL}/dev/faults`, {
      data: { textDelaySeconds: 0, charactersPerSecond: null, imageDelaySeconds: 0, ...settings },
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
