import {
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  type NotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from './device-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

function createResponse(data: Record<string, unknown>) {
  return { notification: { request: { identifier: 'reminder', content: { data } } } } as NotificationResponse;
}

function emitResponse(response: NotificationResponse): void {
  jest.mocked(addNotificationResponseReceivedListener).mock.lastCall?.[0](response);
}

describe('deviceNotifications', () => {
  it('creates a channel for the permission dialog only on Android', async () => {
    expect(await deviceNotifications.requestPermission()).toBe('granted');

    expect(setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('schedules a reminder at its time, with its course', async () => {
    const time = new Date(2027, 3, 13, 19);

    await deviceNotifications.replaceReminders([
      { time, message: 'Biology: read 1 lesson', courseId: 'biology' },
    ]);

    expect(jest.mocked(scheduleNotificationAsync).mock.lastCall?.[0]).toMatchObject({
      content: { body: 'Biology: read 1 lesson', data: { courseId: 'biology' } },
      trigger: { type: 'date', date: time },
    });
  });

  it('removes the pending and the delivered reminders', async () => {
    await deviceNotifications.replaceReminders([]);

    expect(cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('reports the tap that launched the app once', () => {
    const response = createResponse({ courseId: 'biology' });
    jest.mocked(getLastNotificationResponse).mockReturnValueOnce(response);
    const listener = jest.fn();

    deviceNotifications.observeTaps(listener);
    emitResponse(response);

    expect(listener.mock.calls).toEqual([[{ courseId: 'biology' }]]);
  });

  it('reports a later tap on a reminder without a course', () => {
    const listener = jest.fn();
    deviceNotifications.observeTaps(listener);

    emitResponse(createResponse({}));

    expect(listener.mock.calls).toEqual([[{ courseId: null }]]);
  });
});
