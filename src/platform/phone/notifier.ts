import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type NotificationIOS,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { openSettings } from 'react-native-permissions';
import type { LocalNotification, Notifier } from '../types';
import { reportedAs } from './failures';
import { listenForTaps, showingData } from './notificationTaps';

// A channel's sound cannot be changed, and release 1.0.0 made its own with none.
const CHANNEL = 'warnings-with-sound';
const SILENT_CHANNEL = 'warnings';
const SOUND = 'default';

const IOS_LIST_ONLY: NotificationIOS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false, sound: false, list: true },
};

const isAuthorised = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** On Android the library reads a notification's text as HTML. */
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')
        .replace(/>/g, '&gt;')
        .replace(/\n/g, '<br>')
    : text;

const show = async (notification: LocalNotification) => {
  const { id, title, body, sound, expiresAt, memo, channelName } = notification;
  await notifee.createChannel({
    id: CHANNEL,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: SOUND,
  });
  await notifee
    .deleteChannel(SILENT_CHANNEL)
    .catch(reportedAs('delete a channel', null));
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { ...showingData(), memo },
    android: {
      channelId: CHANNEL,
      // Android 7 has no channels.
      sound: SOUND,
      onlyAlertOnce: !sound,
      // iOS has no such timer, and the next check takes the notification away.
      timeoutAfter: Math.max(1, expiresAt - Date.now()),
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
    },
    ios: sound ? { sound: SOUND } : IOS_LIST_ONLY,
  });
};

export const createNotifier = (): Notifier => ({
  isAllowed: async () =>
    isAuthorised(await notifee.getNotificationSettings()) &&
    !(await notifee.isChannelBlocked(CHANNEL)) &&
    // Whoever switched the old channel off is not given a new one.
    !(await notifee.isChannelBlocked(SILENT_CHANNEL)),
  requestPermission: async () =>
    isAuthorised(await notifee.requestPermission()),
  show,
  shown: async () =>
    (await notifee.getDisplayedNotifications()).map(
      ({ id = '', notification }) => ({
        id,
        memo: notification.data?.memo?.toString() ?? null,
      })
    ),
  remove: (id) => notifee.cancelDisplayedNotification(id),
  onTap: listenForTaps(),
  openSettings,
});
