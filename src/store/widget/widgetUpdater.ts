import * as v from 'valibot';
import { BACKGROUND_WEATHER_INTERVAL } from '@config/limits';
import type { Place } from '@domain/model';
import { widgetSnapshot } from '@domain/widgetSnapshot';
import type { Platform } from '@platform/types';
import { isOlderThan } from '@utils/clock';
import { selectWidgetPlace } from '../places/selectors';
import { selectResource } from '../resources/resourceApi';
import { refreshResource, restoreResource } from '../resources/resourceThunks';
import { keyOf } from '../resources/sources';
import { selectFormatter } from '../settings/selectors';
import type { AppStore, RootState, Thunk } from '../state';

const ASKED = 'widgetAsked';
const ASKED_KEY = `${ASKED}:last`;

export const selectWidgetWeather = (state: RootState) => {
  const place = selectWidgetPlace(state);
  if (!place) return null;
  return {
    place,
    forecast: selectResource(state, 'forecast', place.code),
    readings: selectResource(state, 'readings', place),
  };
};

const snapshotOf = (state: RootState) => {
  const weather = selectWidgetWeather(state);
  if (!weather) return null;
  const format = selectFormatter(state);
  const snapshot = widgetSnapshot(
    {
      place: weather.place,
      forecast: weather.forecast.value?.points ?? [],
      readings: weather.readings.value ?? [],
    },
    format,
    Date.now()
  );
  if (!snapshot || !state.build.demo) return snapshot;
  const placeName = `${format.t('common.demo')} · ${snapshot.placeName}`;
  return { ...snapshot, placeName };
};

/** Background runs come more often for warnings than the widget needs. */
const takeBackgroundTurn =
  (place: Place): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { diskCache }) => {
    const [asked] = await Promise.all([
      diskCache.read(ASKED_KEY, v.null()),
      dispatch(restoreResource('readings', place)),
    ]);
    const now = Date.now();
    const isTurn = [asked, selectResource(getState(), 'readings', place)].every(
      (last) =>
        isOlderThan(last?.fetchedAt ?? 0, BACKGROUND_WEATHER_INTERVAL, now)
    );
    if (isTurn)
      diskCache.write(ASKED_KEY, { value: null, fetchedAt: now }, ASKED, 1);
    return isTurn;
  };

/** False where the widget is better left with the weather that it has. */
const loadWeather =
  (place: Place, inBackground: boolean): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { diskCache }) => {
    if (inBackground && !(await dispatch(takeBackgroundTurn(place))))
      return false;
    const requests = [
      ['forecast', place.code],
      ['readings', place],
    ] as const;
    await Promise.all(
      requests.map(([kind, arg]) =>
        dispatch(refreshResource(kind, arg, false, inBackground))
      )
    );
    return requests.every(([kind, arg]) => {
      const { value, failure } = selectResource(getState(), kind, arg);
      return value ?? (failure && !diskCache.isUnread(keyOf(kind, arg)));
    });
  };

/** Gives a function that refreshes the widget's place and publishes any change. */
export const createWidgetUpdater = (
  { dispatch, getState }: AppStore,
  platform: Platform
) => {
  let published: string | undefined;
  return async (inBackground: boolean) => {
    const place = selectWidgetPlace(getState());
    if (place && !(await dispatch(loadWeather(place, inBackground)))) return;
    // The place changed meanwhile; the update that this set off will publish.
    if (selectWidgetPlace(getState())?.code !== place?.code) return;

    const snapshot = snapshotOf(getState());
    const json = JSON.stringify(snapshot);
    if (json === published) return;
    published = json;
    await platform.publishWidget(snapshot).catch((error: unknown) => {
      published = undefined;
      throw error;
    });
  };
};
