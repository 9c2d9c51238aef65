import { Platform } from 'react-native';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { Notifier } from '../types';
import { reportedAs } from './failures';

/** A notification's `data`. It tells apart two showings of one id. */
export const showingData = () => ({ shownAt: String(Date.now()) });

const showingOf = (notification: Notification | undefined) =>
  JSON.stringify([notification?.id, notification?.data?.shownAt]);

/** Call at start-up: the library wants its background handler before any event. */
export const listenForTaps = (): Notifier['onTap'] => {
  let tapHandler: (() => void) | null = null;
  let tapWaiting = false;
  let lastTapped: string | undefined;

  const deliver = () => {
    tapWaiting = tapHandler === null;
    tapHandler?.();
  };
  // Android reports one tap both as an event and as the initial notification.
  const tapped = (notification: Notification | undefined) => {
    if (showingOf(notification) === lastTapped) return;
    lastTapped = showingOf(notification);
    deliver();
  };
  const onEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) tapped(detail.notification);
  };
  const askForStartingTap = async () => {
    const initial = await notifee
      .getInitialNotification()
      .catch(reportedAs('read the starting tap', null));
    // With no press action it comes from the activity's intent, which Android
    // keeps and hands to a restored process days later.
    if (initial?.pressAction) tapped(initial.notification);
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return (handler) => {
    tapHandler = handler;
    if (tapWaiting) deliver();
    // iOS sends the tap that started the app as an event; Android must be asked.
    if (Platform.OS === 'android') void askForStartingTap();
    return () => {
      tapHandler = null;
    };
  };
};
