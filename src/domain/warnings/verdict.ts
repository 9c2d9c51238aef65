// The one decision between warnings, checking, could not check and all-clear.
import { isLithuanian } from '../model';
import type { UserPlace } from '../places/userPlace';
import type { Bulletin } from './bulletin';
import { timelineOf } from './timeline';

/** The last check of the feed. */
export interface Check {
  bulletin: Bulletin | undefined;
  /** Another check is due or under way. */
  pending: boolean;
  failed: boolean;
}

export interface Verdict {
  /** `uncovered`: none of the places is in Lithuania. */
  state: 'warnings' | 'uncovered' | Verdict['otherwise'];
  /** What can be said beyond the warnings that are known. */
  otherwise: 'checking' | 'unchecked' | 'clear';
}

export const verdictOn = (
  { bulletin, pending, failed }: Check,
  userPlaces: UserPlace[],
  now: number
): Verdict => {
  const alerts = bulletin?.alerts ?? [];
  const covered = userPlaces.filter(({ place }) => isLithuanian(place));
  // No warning can be ruled out for a place whose municipality is unknown.
  const unmatchable =
    covered.some(({ municipalities }) => municipalities.length === 0) &&
    alerts.some(({ endsAt }) => endsAt > now);
  const isDoubted = failed || unmatchable || Boolean(bulletin?.doubts.length);
  const unlessDoubted = bulletin && !pending ? 'clear' : 'checking';
  const otherwise = isDoubted ? 'unchecked' : unlessDoubted;

  if (covered.length === 0) return { state: 'uncovered', otherwise };
  const isWarned = covered.some(
    (userPlace) => timelineOf(alerts, userPlace, now).length > 0
  );
  return { state: isWarned ? 'warnings' : otherwise, otherwise };
};
