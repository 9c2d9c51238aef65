import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { createNotifier } from '@platform/phone/notifier';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock')
);

const android = Platform.OS === 'android';
const settle = () => jest.advanceTimersByTimeAsync(0);
const NOTICE = {
  id: 'storm',
  title: 'a',
  body: 'b',
  channelName: 'c',
  sound: true,
  memo: '{}',
  expiresAt: 0,
};
const tapOn = (notification = { id: 'storm' }) => ({
  notification,
  pressAction: { id: 'default' },
});
const emit = (listen, type, notification) =>
  listen.mock.lastCall[0]({ type, detail: tapOn(notification) });
const show = async (notice = NOTICE) => {
  await notifier.show(notice);
  return notifee.displayNotification.mock.lastCall[0];
};

let notifier;
let onTap;
beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getDisplayedNotifications.mockResolvedValue([]);
  notifier = createNotifier();
  onTap = jest.fn();
});

test('text is escaped on Android alone, which reads it as HTML', async () => {
  const text = 'Wind <b>28</b> & hail\nKaunas';
  await notifier.show({
    id: 'storm',
    title: text,
    body: text,
    channelName: 'Warnings',
  });

  const shown = android
    ? 'Wind &lt;b&gt;28&lt;/b&gt; &amp; hail<br>Kaunas'
    : text;
  const [channel] = notifee.createChannel.mock.lastCall;
  expect(channel.name).toBe('Warnings');
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'storm',
    title: shown,
    body: shown,
    android: { channelId: channel.id, style: { text: shown } },
  });
});

test('a failure to show is passed on, so that it is tried again', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('refused'));
  await expect(show()).rejects.toThrow('refused');
});

test('it sounds, also on Android 7, and whatever else fails', async () => {
  notifee.deleteChannel.mockRejectedValueOnce(new Error('refused'));
  expect(await show()).toMatchObject({
    android: { sound: 'default', onlyAlertOnce: false },
    ios: { sound: 'default' },
  });
  expect(notifee.createChannel.mock.lastCall[0].sound).toBe('default');
});

test('a rewrite is quiet', async () => {
  const again = await show({ ...NOTICE, sound: false });
  expect(again[Platform.OS]).toEqual(
    android
      ? expect.objectContaining({ onlyAlertOnce: true })
      : {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: {
            banner: false,
            sound: false,
            list: true,
          },
        }
  );
});

test("switching off release 1.0.0's channel still counts", async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifee.isChannelBlocked.mockImplementation(async (id) => id === 'warnings');
  expect(await notifier.isAllowed()).toBe(false);
});

test.each([
  ['AUTHORIZED', false, true],
  ['PROVISIONAL', false, true],
  ['AUTHORIZED', true, false],
  ['DENIED', false, false],
  ['NOT_DETERMINED', false, false],
])(
  '%s, with the channel blocked %s, is allowed: %s',
  async (status, blocked, allowed) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    notifee.isChannelBlocked.mockResolvedValue(blocked);
    expect(await notifier.isAllowed()).toBe(allowed);
  }
);

test('a press is a tap, and a dismissal is not', async () => {
  notifier.onTap(onTap);
  await emit(notifee.onForegroundEvent, EventType.DISMISSED);
  expect(onTap).not.toHaveBeenCalled();
  await emit(notifee.onForegroundEvent, EventType.PRESS);
  await emit(notifee.onBackgroundEvent, EventType.PRESS, { id: 'flood' });
  expect(onTap).toHaveBeenCalledTimes(2);
});

test('an id that is shown again can be tapped again', async () => {
  notifier.onTap(onTap);
  await emit(notifee.onForegroundEvent, EventType.PRESS, await show());
  await jest.advanceTimersByTimeAsync(60_000);
  await emit(notifee.onForegroundEvent, EventType.PRESS, await show());
  expect(onTap).toHaveBeenCalledTimes(2);
});

test('a starting tap counts once where its event comes late', async () => {
  notifee.getInitialNotification.mockResolvedValue(tapOn());
  notifier.onTap(onTap);
  await settle();
  await emit(notifee.onBackgroundEvent, EventType.PRESS);
  expect(onTap).toHaveBeenCalledTimes(1);
});

test("what is left in the activity's intent is no tap", async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { id: 'storm' },
  });
  notifier.onTap(onTap);
  await settle();
  expect(onTap).not.toHaveBeenCalled();
});

test('a tap waits for the screens, and is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValue(tapOn());
  await emit(notifee.onBackgroundEvent, EventType.PRESS);
  const unsubscribe = notifier.onTap(onTap);
  await settle();
  unsubscribe();
  notifier.onTap(onTap);
  await settle();
  expect(onTap).toHaveBeenCalledTimes(1);
});

test('Android alone is asked for the tap that started the app, which counts once', async () => {
  notifee.getInitialNotification.mockResolvedValue(tapOn());
  notifier.onTap(onTap);
  await settle();
  notifier.onTap(onTap);
  await settle();
  expect(onTap).toHaveBeenCalledTimes(android ? 1 : 0);
});
