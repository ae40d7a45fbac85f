import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { StorageUsage } from '@/data/library/storage-usage';
import { useAppData } from '@/hooks/use-app-data';

type Measurement = { status: 'loading' | 'failed' } | ({ status: 'loaded' } & StorageUsage);

/** `lessonCount` includes unreadable lessons. */
export type StorageUsageState = Measurement & { lessonCount: number; retryMeasurement: () => void };

/** Measures when the screen gains focus and, while it has focus, when a lesson or image is added or removed. */
export function useStorageUsage({ isPaused }: { isPaused: boolean }): StorageUsageState {
  const { lessons } = useAppData();
  const isFocused = useIsFocused();
  const libraryStatus = useValue(lessons.loadStatus$);
  const lessonCount = useValue(
    () => lessons.lessonIds$.get().length + lessons.unreadableLessons$.get().length,
  );
  const imageCount = useValue(() =>
    Object.values(lessons.records$.get()).reduce((count, record) => count + record.drawnPanelCount, 0),
  );
  const [measurement, setMeasurement] = useState<Measurement>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused || isPaused || libraryStatus !== 'loaded') return;
    const controller = new AbortController();
    function applyMeasurement(result: Measurement): void {
      if (!controller.signal.aborted) setMeasurement(result);
    }
    lessons.measureStorageUsage(controller.signal).then(
      (usage) => applyMeasurement({ status: 'loaded', ...usage }),
      () => applyMeasurement({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [lessons, isFocused, isPaused, libraryStatus, lessonCount, imageCount, retryCount]);

  function retryMeasurement(): void {
    void lessons.loadLibrary();
    setMeasurement({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return {
    ...(libraryStatus === 'loaded' ? measurement : { status: libraryStatus }),
    lessonCount,
    retryMeasurement,
  };
}
