// The one decision between warnings, checking, could not check and all-clear.
import { isLithuanian } from '../model';
import type { UserPlace } from '../places/userPlace';
import { covers } from './areas';
import type { Bulletin } from './bulletin';

/** The last check of the feed. */
export interface Check {
  bulletin: Bulletin | undefined;
  readAt: number;
  /** It is too old to stand for the present, until another has ended. */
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
  { bulletin, readAt, pending, failed }: Check,
  userPlaces: UserPlace[],
  now: number
): Verdict => {
  const alerts = bulletin?.alerts ?? [];
  const covered = userPlaces.filter(({ place }) => isLithuanian(place));
  // No warning can be ruled out for a place whose municipality is unknown.
  const unmatchable =
    covered.some(({ municipalities }) => municipalities.length === 0) &&
    alerts.some(({ endsAt }) => endsAt > now);
  const isDoubted = bulletin?.doubts.some(
    ({ areas }) => !areas || covered.some((each) => covers({ areas }, each))
  );
  const [isWarned, wasWarned] = [now, readAt].map((time) =>
    alerts.some(
      (row) => row.endsAt > time && covered.some((each) => covers(row, each))
    )
  );
  // What was read while a warning ran says nothing of the time after it.
  const ifSound =
    bulletin && !pending && (isWarned || !wasWarned) ? 'clear' : 'checking';
  const otherwise = failed || unmatchable || isDoubted ? 'unchecked' : ifSound;

  if (covered.length === 0) return { state: 'uncovered', otherwise };
  return { state: isWarned ? 'warnings' : otherwise, otherwise };
};
