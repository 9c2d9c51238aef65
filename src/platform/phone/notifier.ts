import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { openSettings } from 'react-native-permissions';
import type { Notifier } from '../types';

const CHANNEL = 'warnings';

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

/** Made at start-up: the library wants its background handler before any event. */
export const createNotifier = (): Notifier => {
  let tapHandler: (() => void) | null = null;
  let tapWaiting = false;
  let lastTappedId: string | undefined;
  const tapped = () => {
    tapWaiting = tapHandler === null;
    tapHandler?.();
  };
  const onEvent = async ({ type, detail }: Event) => {
    if (type !== EventType.PRESS) return;
    lastTappedId = detail.notification?.id;
    tapped();
  };
  const askForStartingTap = async () => {
    const initial = await notifee.getInitialNotification().catch(() => null);
    // The library repeats a tap that came as an event, and whenever the
    // activity is made anew, as after a change of text size.
    if (!initial || initial.notification.id === lastTappedId) return;
    lastTappedId = initial.notification.id;
    tapped();
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return {
    isAllowed: async () =>
      isAuthorised(await notifee.getNotificationSettings()) &&
      !(await notifee.isChannelBlocked(CHANNEL)),
    requestPermission: async () =>
      isAuthorised(await notifee.requestPermission()),

    show: async ({ id, title, body, channelName }) => {
      await notifee.createChannel({
        id: CHANNEL,
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        android: {
          channelId: CHANNEL,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
        },
        ios: { sound: 'default' },
      });
    },

    onTap: (handler) => {
      tapHandler = handler;
      if (tapWaiting) tapped();
      // iOS sends the tap that started the app as an event; Android must be asked.
      if (Platform.OS === 'android') void askForStartingTap();
      return () => {
        tapHandler = null;
      };
    },

    openSettings: () => openSettings('notifications'),
  };
};
