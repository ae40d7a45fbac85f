import { useEffect, useState } from 'react';

import { useAppData } from './use-app-data';

const UPDATE_INTERVAL_MS = 60_000;

/** Renders again every minute, and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const { system } = useAppData();
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setCurrentTime(new Date());
    const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    // Timers do not run in the background.
    const removeListener = system.isForeground$.onChange(updateTime);
    return () => {
      clearInterval(intervalId);
      removeListener();
    };
  }, [system]);

  return currentTime;
}
