import type { Notifier } from '../types';

export const createNotifier = (): Notifier => {
  const supported = 'Notification' in window;
  let tapHandler: (() => void) | null = null;
  return {
    isAllowed: async () => supported && Notification.permission === 'granted',
    requestPermission: async () =>
      supported && (await Notification.requestPermission()) === 'granted',
    show: async ({ id, title, body }) => {
      // The same tag replaces a notification without alerting again.
      new Notification(title, { body, tag: id }).onclick = () => {
        window.focus();
        tapHandler?.();
      };
    },
    onTap: (handler) => {
      tapHandler = handler;
      return () => {
        tapHandler = null;
      };
    },
    openSettings: null,
  };
};
