// Wires one store to a platform. Screens and the background task share it.
import { configureStore } from '@reduxjs/toolkit';
import { createProviders } from '@network/providers';
import type { Platform } from '@platform/types';
import { deviceChanged } from './device/deviceSlice';
import { readDevice } from './device/deviceThunks';
import { createLocalPushGateway } from './notifications/pushGateway';
import { selectShownWatch } from './places/selectors';
import { createRecordKeeper, reducerWithRecords } from './records/recordKeeper';
import { createDiskCache } from './resources/diskCache';
import { resourceApi } from './resources/resourceApi';
import { restoreResource } from './resources/resourceThunks';
import type { Services } from './services';
import { settingsChanged } from './settings/settingsSlice';
import type { Thunk } from './state';
import { createWidgetUpdater } from './widget/widgetUpdater';

/** So that the first frame already has the last weather. */
const restoreHome = (): Thunk => async (dispatch, getState) => {
  const place = selectShownWatch(getState())?.place;
  if (!place) return;
  await Promise.all([
    dispatch(restoreResource('forecast', place.code)),
    dispatch(restoreResource('readings', place)),
    dispatch(restoreResource('warnings', null)),
  ]);
};

export const startRuntime = (platform: Platform) => {
  const namespace = platform.build.demo ? 'demo' : 'live';
  const diskCache = createDiskCache(platform.storage, namespace);
  const records = createRecordKeeper(
    platform.storage,
    namespace,
    diskCache.clear
  );
  const services: Services = {
    ...createProviders(platform.build),
    platform,
    diskCache,
  };

  const store = configureStore({
    reducer: reducerWithRecords,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both would walk the whole place list at every action in development.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(resourceApi.middleware, records.middleware),
  });

  const push = createLocalPushGateway(store, platform);
  push.onWarning(push.showLocal);
  const updateWidget = createWidgetUpdater(store, platform);
  const syncRecords = () => records.sync(store);

  const ready = Promise.all([
    store.dispatch(readDevice()),
    syncRecords().then(() => store.dispatch(restoreHome())),
  ]);

  /** Warnings, their notifications and the widget. It takes no position fix. */
  const keepUp = async () => {
    // Unread places would look like none, and blank the widget.
    const hasPlace = selectShownWatch(store.getState()) !== null;
    if (!hasPlace && store.getState().device.storageProblem) return;
    await Promise.all([hasPlace && push.poll(), updateWidget()]);
  };

  return {
    store,
    platform,
    hasSummary: services.summary !== null,
    ready,
    keepUp,
    syncRecords,

    keepUpInBackground: async () => {
      await ready;
      await Promise.all([store.dispatch(readDevice()), syncRecords()]);
      await keepUp();
      await syncRecords();
    },

    setNotifications: async (on: boolean) => {
      const pushToken = on ? await push.register() : null;
      store.dispatch(
        deviceChanged({ notificationsBlocked: on && pushToken === null })
      );
      store.dispatch(
        settingsChanged({ notifyWarnings: pushToken !== null, pushToken })
      );
    },
  };
};

export type Runtime = ReturnType<typeof startRuntime>;
