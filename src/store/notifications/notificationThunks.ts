import type { SettingsPage } from '@platform/types';
import { notificationAccessRead } from '../device/deviceSlice';
import { reporting } from '../failures/failureThunks';
import { settingsChanged } from '../settings/settingsSlice';
import type { Thunk } from '../state';

/** Gives whether they are now on. */
export const setNotifications =
  (on: boolean): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { push }) => {
    const pushToken = on ? await push.register() : null;
    const notifyWarnings = pushToken !== null;
    dispatch(
      notificationAccessRead(on && !notifyWarnings ? 'blocked' : 'allowed')
    );
    dispatch(
      settingsChanged({ notifyWarnings, pushToken, notifyOffered: true })
    );
    return notifyWarnings;
  };

export const openNotificationSettings =
  (page: SettingsPage): Thunk =>
  async (dispatch, _getState, { platform: { notifier } }) => {
    if (notifier.openSettings)
      await dispatch(
        reporting('open settings', notifier.openSettings(page), null)
      );
  };

/** Gives the function that stops listening. */
export const onNotificationTap =
  (handler: () => void): Thunk<() => void> =>
  (_dispatch, _getState, { platform }) =>
    platform.notifier.onTap(handler);
