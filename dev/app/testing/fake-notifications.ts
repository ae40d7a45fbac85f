import type {
  NotificationPermission,
  Notifications,
  Reminder,
  ReminderTarget,
} from '@/services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The learner's answer to the system's dialog. */
  dialogAnswer: NotificationPermission;
  reminders: Reminder[];
  tapReminder(target: ReminderTarget): void;
}

export function createFakeNotifications(): FakeNotifications {
  let tapListener: ((target: ReminderTarget) => void) | undefined;

  const notifications: FakeNotifications = {
    permission: 'undetermined',
    dialogAnswer: 'granted',
    reminders: [],
    tapReminder: ({ courseId }) => tapListener?.({ courseId }),
    getPermission: async () => notifications.permission,

    async requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = notifications.dialogAnswer;
      return notifications.permission;
    },

    async replaceReminders(reminders) {
      notifications.reminders = reminders;
    },

    observeTaps(listener) {
      tapListener = listener;
    },
  };
  return notifications;
}
