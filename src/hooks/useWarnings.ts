// The one way for a screen to ask what may be said of the user's places.
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { UserPlace } from '@domain/places/userPlace';
import { stormsOf } from '@domain/warnings/storms';
import { timelineOf } from '@domain/warnings/timeline';
import { verdictOn } from '@domain/warnings/verdict';
import { selectHour } from '@store/device/selectors';
import {
  selectAlerts,
  selectCheck,
  selectLastTurn,
} from '@store/warnings/selectors';
import { useAppSelector } from './store';

export const useVerdict = (places: UserPlace[]) =>
  useAppSelector(
    (state) => verdictOn(selectCheck(state), places, selectLastTurn(state)),
    shallowEqual
  );

/** A place's warnings never come without the verdict on what else there may be. */
export const useWarnings = (place: UserPlace) => {
  const alerts = useAppSelector(selectAlerts);
  const now = useAppSelector(selectLastTurn);
  const verdict = useVerdict([place]);
  return useMemo(() => {
    const timeline = timelineOf(alerts, place, now);
    return { ...verdict, timeline, storms: stormsOf(timeline, now) };
  }, [alerts, place, now, verdict]);
};

/** A `now` that moves only when the hour or some warning's status does. */
export const useWarningClock = () =>
  useAppSelector((state) => Math.max(selectLastTurn(state), selectHour(state)));
