import type {
  NotificationPermission,
  Notifications,
  Reminder,
  ReminderTarget,
} from '@/services/notifications';

/** `setTimeout` fires at once above this delay, which is about 25 days. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Shows reminders as browser notifications, for as long as the preview stays open. */
export function createBrowserNotifications(): Notifications {
  let timeoutIds: ReturnType<typeof setTimeout>[] = [];
  let tapListener: ((target: ReminderTarget) => void) | undefined;

  async function getPermission(): Promise<NotificationPermission> {
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  }

  function showReminder({ message, courseId }: Reminder): void {
    new Notification(message).onclick = () => {
      window.focus();
      tapListener?.({ courseId });
    };
  }

  return {
    getPermission,
    requestPermission: () => Notification.requestPermission().then(getPermission),

    async replaceReminders(reminders) {
      timeoutIds.forEach(clearTimeout);
      timeoutIds = reminders.flatMap((reminder) => {
        const delayMs = reminder.time.getTime() - Date.now();
        return delayMs > MAX_TIMEOUT_MS ? [] : setTimeout(() => showReminder(reminder), delayMs);
      });
    },

    observeTaps(listener) {
      tapListener = listener;
    },
  };
}
