import { useValue } from '@legendapp/state/react';

import { KeepAwake } from '@/components/ui/keep-awake';
import { useAppData } from '@/hooks/use-app-data';

/** Keeps every screen on while a job runs, because a locked phone suspends its requests. */
export function JobWakeLock() {
  const { generator, system } = useAppData();
  const isJobRunning = useValue(() => generator.hasRunningTasks$.get() && system.isOnline$.get());
  return isJobRunning ? <KeepAwake /> : null;
}
