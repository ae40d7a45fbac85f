import { useValue } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAppData } from '@/hooks/use-app-data';

/** Opens the course or review of a tapped reminder, above the current screen. */
export function ReminderOpener() {
  const { tappedTarget$ } = useAppData().reminders;
  const target = useValue(tappedTarget$);
  const router = useRouter();

  useEffect(() => {
    if (!target) return;
    tappedTarget$.set(null);
    // An open review holds the cards that were due when it started, so it is not reused.
    if (target.courseId === null) router.push('/review');
    else router.navigate(`/course/${target.courseId}`);
  }, [router, tappedTarget$, target]);

  return null;
}
