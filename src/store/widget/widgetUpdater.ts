import type { Place } from '@domain/model';
import { widgetSnapshot } from '@domain/widgetSnapshot';
import type { Platform } from '@platform/types';
import { selectWidgetPlace } from '../places/selectors';
import { selectResource } from '../resources/resourceApi';
import { refreshResource } from '../resources/resourceThunks';
import { selectFormatter } from '../settings/selectors';
import type { AppStore, RootState } from '../state';

const snapshotOf = (state: RootState, demo: boolean) => {
  const place = selectWidgetPlace(state);
  if (!place) return null;
  const format = selectFormatter(state);
  const snapshot = widgetSnapshot(
    {
      place,
      forecast:
        selectResource(state, 'forecast', place.code).value?.points ?? [],
      readings: selectResource(state, 'readings', place).value ?? [],
    },
    format,
    Date.now()
  );
  return snapshot && demo
    ? {
        ...snapshot,
        placeName: `${format.t('common.demo')} · ${snapshot.placeName}`,
      }
    : snapshot;
};

/** False where Clear cache took the answer from under a fetch. */
const hasAnswers = (state: RootState, place: Place) =>
  [
    selectResource(state, 'forecast', place.code),
    selectResource(state, 'readings', place),
  ].every(({ loading }) => !loading);

/** Gives a function that refreshes the widget's place and publishes any change. */
export const createWidgetUpdater = (store: AppStore, platform: Platform) => {
  let published: string | undefined;
  return async () => {
    const place = selectWidgetPlace(store.getState());
    if (place) {
      await Promise.all([
        store.dispatch(refreshResource('forecast', place.code)),
        store.dispatch(refreshResource('readings', place)),
      ]);
    }
    // The place changed meanwhile; the update that this set off will publish.
    if (selectWidgetPlace(store.getState())?.code !== place?.code) return;
    if (place && !hasAnswers(store.getState(), place)) return;

    const snapshot = snapshotOf(store.getState(), platform.build.demo);
    const json = JSON.stringify(snapshot);
    if (json === published) return;
    published = json;
    await platform.publishWidget(snapshot).catch((error: unknown) => {
      published = undefined;
      throw error;
    });
  };
};
