import { createSelector } from '@reduxjs/toolkit';
import {
  ALL_CLEAR_SPAN,
  BANNER_LOOKAHEAD,
  URGENT_LOOKAHEAD,
} from '@config/limits';
import { isAtSeaBy } from '@domain/warnings/areas';
import type { Alert } from '@domain/warnings/bulletin';
import { areasOf } from '@domain/warnings/sections';
import { isImminent, timelineOf, warningsOf } from '@domain/warnings/timeline';
import type { Check } from '@domain/warnings/verdict';
import { isOlderThan } from '@utils/clock';
import { selectShownPlace } from '../places/selectors';
import { resourceSelector } from '../resources/resourceApi';
import type { RootState } from '../state';

const NONE: Alert[] = [];

export const selectWarnings = resourceSelector('warnings', null);

export const selectAlerts = (state: RootState) =>
  selectWarnings(state).value?.alerts ?? NONE;

/** When a row last drew near, began or ended: all that warnings need of the clock. */
export const selectLastTurn = createSelector(
  selectAlerts,
  (state: RootState) => state.device.now,
  (alerts, now) =>
    alerts
      .flatMap(({ startsAt, endsAt }) => [
        startsAt - BANNER_LOOKAHEAD,
        startsAt - URGENT_LOOKAHEAD,
        startsAt,
        endsAt,
      ])
      .reduce((last, time) => (time <= now ? Math.max(last, time) : last), 0)
);

const isOutdated = (state: RootState) => {
  const { fetchedAt = 0, failedSince } = selectWarnings(state);
  return (
    failedSince ?? isOlderThan(fetchedAt, ALL_CLEAR_SPAN + 1, state.device.now)
  );
};

export const selectCheck = createSelector(
  selectWarnings,
  isOutdated,
  (state: RootState) => state.device.online,
  ({ value, fetchedAt = 0, lastFailure }, stale, online): Check => ({
    readAt: fetchedAt,
    bulletin: value,
    pending: stale || lastFailure !== undefined,
    failed: online
      ? lastFailure !== undefined && lastFailure.kind !== 'offline'
      : stale || lastFailure !== undefined,
  })
);

/** The worst of the shown place's warnings that are on, or soon will be. */
export const selectShownLevel = createSelector(
  selectAlerts,
  selectShownPlace,
  selectLastTurn,
  (alerts, userPlace, now) =>
    (userPlace ? timelineOf(alerts, userPlace, now) : []).find((warning) =>
      isImminent(warning, now)
    )?.level
);

export const selectShownSeaWarning = createSelector(
  selectAlerts,
  selectShownPlace,
  selectLastTurn,
  (alerts, userPlace, now) =>
    warningsOf(
      alerts.filter((alert) => userPlace && isAtSeaBy(alert, userPlace)),
      now,
      areasOf
    )[0]
);
