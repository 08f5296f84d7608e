import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../src/services/device/push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH = { title: 'Title', body: 'Text', data: { type: 'shiftChanged' } };

function buildNotification(identifier) {
  return { request: { identifier, content: { ...PUSH, sound: 'default' } } };
}

function emitEvent(addListenerMock, event) {
  const [listener] = addListenerMock.mock.lastCall;
  listener(event);
}

beforeEach(() => jest.resetAllMocks());

test('register returns the native token', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

  expect(await createPushService().register()).toBe('native-token');
});

test('register returns null without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createPushService().register()).toBeNull();
});

test('the status "denied" before the first prompt still allows a request', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await createPushService().getPermission()).toEqual({ isGranted: false, canRequest: true });
});

test('only Android gets a notification channel', async () => {
  const expectedCalls = { android: [['default', { name: 'Shifts', importance: 6 }]], ios: [] };

  await createPushService().configureChannel('Shifts');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls[Platform.OS]);
});

test('a push in the foreground is shown as a banner', async () => {
  createPushService();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('onReceive passes the title, body and data', () => {
  const handler = jest.fn();
  createPushService().onReceive(handler);

  emitEvent(Notifications.addNotificationReceivedListener, buildNotification('first'));

  expect(handler).toHaveBeenCalledWith(PUSH);
});

test('onToken passes a rotated token', () => {
  const handler = jest.fn();
  createPushService().onToken(handler);

  emitEvent(Notifications.addPushTokenListener, { type: Platform.OS, data: 'rotated-token' });

  expect(handler).toHaveBeenCalledWith('rotated-token');
});

describe('after a tap has launched the app', () => {
  const handler = jest.fn();

  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: buildNotification('first') });
    createPushService().onOpen(handler);
  });

  test('onOpen passes that push once, even if it also arrives as an event', () => {
    emitEvent(Notifications.addNotificationResponseReceivedListener, {
      notification: buildNotification('first'),
    });

    expect(handler.mock.calls).toEqual([[PUSH]]);
  });

  test('onOpen passes a tap on another push', () => {
    emitEvent(Notifications.addNotificationResponseReceivedListener, {
      notification: buildNotification('second'),
    });

    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('the stored response is cleared, so that a reload does not open it again', () => {
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
