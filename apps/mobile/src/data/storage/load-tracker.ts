import { observable } from '@legendapp/state';

/** Runs `readData` once; after a failure, the next call runs it again. The outcome is in `loadStatus$`. */
export function createLoadTracker(readData: () => Promise<void>) {
  const loadStatus$ = observable<'loading' | 'loaded' | 'failed'>('loading');
  let loadResult: Promise<void> | undefined;

  function loadData(): Promise<void> {
    if (loadResult && loadStatus$.peek() !== 'failed') return loadResult;
    loadStatus$.set('loading');
    loadResult = readData().then(
      () => loadStatus$.set('loaded'),
      () => loadStatus$.set('failed'),
    );
    return loadResult;
  }

  return { loadStatus$, loadData };
}
