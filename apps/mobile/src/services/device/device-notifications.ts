import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../notifications';

const CHANNEL_ID = 'daily-reminder';

/** Android 13 shows its permission dialog only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
  });
}

export const deviceNotifications: Notifications = {
  getPermission: async () => (await getPermissionsAsync()).status,

  async requestPermission() {
    await createChannel();
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status;
  },

  async replaceReminders(reminders) {
    await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
    if (reminders.length > 0) await createChannel();
    for (const { time, message, courseId } of reminders) {
      await scheduleNotificationAsync({
        content: { title: 'Time to study', body: message, sound: true, data: courseId ? { courseId } : {} },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
      });
    }
  },

  observeTaps(listener) {
    let handledId: string | undefined;

    // The tap that launched the app can arrive both as the last response and as an event.
    function handleResponse(response: NotificationResponse | null): void {
      const request = response?.notification.request;
      if (!request || request.identifier === handledId) return;
      handledId = request.identifier;
      clearLastNotificationResponse();
      const courseId = request.content.data?.courseId;
      listener({ courseId: typeof courseId === 'string' ? courseId : null });
    }

    addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
  },
};
