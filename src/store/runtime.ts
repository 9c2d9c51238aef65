// Wires one store to a platform. Screens and the background task share it.
import { configureStore } from '@reduxjs/toolkit';
import type { ReportFailure } from '@domain/failure';
import { createProviders } from '@network/providers';
import type { Pauses } from '@network/requestGate';
import type { Platform } from '@platform/types';
import { buildRead } from './device/buildSlice';
import { connectivityRead } from './device/deviceSlice';
import { hostPaused } from './failures/failuresSlice';
import { reportFailure } from './failures/failureThunks';
import { createLocalPushGateway } from './notifications/pushGateway';
import { selectShownPlace } from './places/selectors';
import { createRecordKeeper, reducerWithRecords } from './records/recordKeeper';
import { syncRecords } from './records/recordThunks';
import { createDiskCache } from './resources/diskCache';
import { resourceApi } from './resources/resourceApi';
import { restoreResource } from './resources/resourceThunks';
import { WARNINGS_KEY } from './resources/sources';
import type { Services } from './services';
import type { AppDispatch, AppStore, Thunk } from './state';
import { createUpkeep, keepUpInBackground } from './upkeep';
import { createWidgetUpdater } from './widget/widgetUpdater';

/** So that the first frame already has the last weather. */
const restoreHome = (): Thunk => async (dispatch, getState) => {
  await dispatch(syncRecords());
  const place = selectShownPlace(getState())?.place;
  if (!place) return;
  await Promise.all([
    dispatch(restoreResource('forecast', place.code)),
    dispatch(restoreResource('readings', place)),
    dispatch(restoreResource('warnings', null)),
  ]);
};

const createServices = (platform: Platform, store: AppStore) => {
  const { build, storage } = platform;
  const namespace = build.demo ? 'demo' : 'live';
  const report: ReportFailure = (task, error) =>
    store.dispatch(reportFailure(task, error));
  const diskCache = createDiskCache(storage, namespace, report);
  // On a full disk, weather makes way for records.
  const freeSpace = () => diskCache.clear(WARNINGS_KEY);
  const pauses: Pauses = {
    get: (host) => store.getState().failures.pauses[host],
    set: (host, pause) => store.dispatch(hostPaused({ host, pause })),
  };
  // The system's "offline" can be out of date, and a reply cannot.
  const onReply = () => store.dispatch(connectivityRead(true));
  const push = createLocalPushGateway(store, platform);
  push.onWarning(push.showLocal);
  platform.onFailure(report);
  return {
    ...createProviders(build, pauses, onReply),
    platform,
    diskCache,
    push,
    records: createRecordKeeper(storage, namespace, freeSpace, report),
    updateWidget: createWidgetUpdater(store, platform),
  };
};

export const startRuntime = (platform: Platform) => {
  // The services are made first, and reach the store only once it exists.
  const app: AppStore = {
    dispatch: ((action: Parameters<AppDispatch>[0]) =>
      store.dispatch(action)) as AppDispatch,
    getState: () => store.getState(),
  };
  const services = createServices(platform, app);
  const extraArgument: Services = services;

  const store = configureStore({
    reducer: reducerWithRecords,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        // Both would walk the whole place list at every action in development.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createUpkeep())
        .concat(resourceApi.middleware, services.records.middleware),
  });
  store.dispatch(
    buildRead({
      demo: platform.build.demo,
      demoScenario:
        (platform.build.demo && platform.build.demoScenario) || undefined,
      hasSummary: services.summary !== null,
      sendsSummary: !platform.build.demo && services.summary !== null,
      hasPrivacyPolicy: Boolean(platform.build.privacyUrl),
      opensSettings: platform.location.openSettings !== null,
      ownFontScale: platform.ownFontScale,
    })
  );

  const ready = store.dispatch(restoreHome());
  return {
    store,
    ready,
    keepUpInBackground: () =>
      ready.then(() => store.dispatch(keepUpInBackground())),
  };
};

export type Runtime = ReturnType<typeof startRuntime>;
