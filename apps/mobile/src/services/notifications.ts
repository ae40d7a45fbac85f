export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a tap on a reminder opens. */
export interface ReminderTarget {
  /** `null` is the review of all due cards. */
  courseId: string | null;
}

export interface Reminder extends ReminderTarget {
  time: Date;
  message: string;
}

/** Local notifications, which the phone shows while the app is closed or in the background. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's dialog, unless the learner has already answered it for good. */
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels the pending reminders and dismisses the delivered ones, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** The listener receives the tap that launched the app, then every tap, for the lifetime of the app. */
  observeTaps(listener: (target: ReminderTarget) => void): void;
}
