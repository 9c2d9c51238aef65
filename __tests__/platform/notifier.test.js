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
const emit = (listen, type, id = 'storm') =>
  listen.mock.lastCall[0]({ type, detail: { notification: { id } } });

let notifier;
let onTap;
beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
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
  await expect(
    notifier.show({ id: 'storm', title: 'a', body: 'b', channelName: 'c' })
  ).rejects.toThrow('refused');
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
  await emit(notifee.onBackgroundEvent, EventType.PRESS);
  expect(onTap).toHaveBeenCalledTimes(2);
});

test('a tap waits for the screens, and is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { id: 'storm' },
  });
  await emit(notifee.onBackgroundEvent, EventType.PRESS);
  const unsubscribe = notifier.onTap(onTap);
  await settle();
  unsubscribe();
  notifier.onTap(onTap);
  await settle();
  expect(onTap).toHaveBeenCalledTimes(1);
});

test('Android alone is asked for the tap that started the app, which counts once', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { id: 'storm' },
  });
  notifier.onTap(onTap);
  await settle();
  notifier.onTap(onTap);
  await settle();
  expect(onTap).toHaveBeenCalledTimes(android ? 1 : 0);
});
