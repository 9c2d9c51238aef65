import { shallowEqual } from 'react-redux';
import type { UserPlace } from '@domain/places/userPlace';
import { verdictOn } from '@domain/warnings/verdict';
import { selectHour } from '@store/device/selectors';
import { selectCheck, selectLastTurn } from '@store/warnings/selectors';
import { useAppSelector } from './store';
import { useResource } from './useResource';

/** The feed, kept fresh, and what it allows to be said of these places. */
export const useWarnings = (userPlaces: UserPlace[]) => {
  const feed = useResource('warnings', null);
  const check = useAppSelector(selectCheck, shallowEqual);
  const now = useAppSelector(selectLastTurn);
  return { feed, ...verdictOn(check, userPlaces, now) };
};

export type WarningsState = ReturnType<typeof useWarnings>;

/** A `now` that moves only when the hour or some warning's status does. */
export const useWarningClock = () =>
  useAppSelector((state) => Math.max(selectLastTurn(state), selectHour(state)));
