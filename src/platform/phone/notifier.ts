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

/** iOS has no `onlyAlertOnce`. In doubt, the notification sounds. */
const isShownOnIos = async (id: string) =>
  Platform.OS === 'ios' &&
  (
    await notifee
      .getDisplayedNotifications()
      .catch(reportedAs('list notifications', []))
  ).some((shown) => shown.id === id);

const show = async ({ id, title, body, channelName }: LocalNotification) => {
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
    data: showingData(),
    android: {
      channelId: CHANNEL,
      // Android 7 has no channels.
      sound: SOUND,
      onlyAlertOnce: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
    },
    ios: (await isShownOnIos(id)) ? IOS_LIST_ONLY : { sound: SOUND },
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
  onTap: listenForTaps(),
  openSettings: () => openSettings('notifications'),
});
