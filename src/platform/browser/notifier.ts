import type { Notifier } from '../types';

export const createNotifier = (): Notifier => {
  const supported = 'Notification' in window;
  let tapHandler: (() => void) | null = null;
  const tray = new Map<string, { notification: Notification; memo: string }>();
  return {
    isAllowed: async () => supported && Notification.permission === 'granted',
    requestPermission: async () =>
      supported && (await Notification.requestPermission()) === 'granted',
    show: async ({ id, title, body, sound, memo }) => {
      const options = { body, tag: id, renotify: sound };
      const notification = new Notification(title, options);
      tray.set(id, { notification, memo });
      notification.onclose = () =>
        tray.get(id)?.notification === notification && tray.delete(id);
      notification.onclick = () => {
        window.focus();
        tapHandler?.();
      };
    },
    shown: async () => [...tray].map(([id, { memo }]) => ({ id, memo })),
    remove: async (id) => tray.get(id)?.notification.close(),
    onTap: (handler) => {
      tapHandler = handler;
      return () => {
        tapHandler = null;
      };
    },
    openSettings: null,
  };
};
