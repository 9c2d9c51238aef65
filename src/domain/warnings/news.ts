// Decides which warnings are news to the user. The feed has no ids, so a storm
// is recognised by its phenomenon, hours and municipalities.
import * as v from 'valibot';
import { DAY, HOUR } from '@config/durations';
import { groupBy, unique } from '@utils/lists';
import { LEVELS, period, type Warning } from '../model';
import {
  municipalitiesUnder,
  watchesIn,
  watchesUnder,
  type Watch,
} from './areas';
import { gapBetween, spanning, touches, touchingRuns } from './merge';
import { severityOf, warningsFor } from './status';

export const SeenStorm = v.object({
  phenomenon: v.string(),
  level: v.picklist(LEVELS),
  municipalities: v.array(v.string()),
  ...period,
});
export type SeenStorm = v.InferOutput<typeof SeenStorm>;

// A storm still to come may be put off this far and stay the same storm.
const MAX_POSTPONEMENT = 12 * HOUR;
// A reissue starts at its issue time, which may be just past the old end.
const MAX_LAPSE = HOUR;
// An ended storm is remembered a while, in case it is extended.
const KEPT_AFTER_END = DAY;

/** One warning for all area groups that share phenomenon, level and hours. */
export const stormsFor = (warnings: Warning[], watches: Watch[], now: number) =>
  [
    ...groupBy(
      warningsFor(warnings, watches, now),
      ({ phenomenon, level }) => `${phenomenon}|${level}`
    ).values(),
  ]
    .flatMap(touchingRuns)
    .map((run): Warning => ({
      ...run[0],
      ...spanning(run),
      areas: run.flatMap(({ areas }) => areas),
    }));

interface Context {
  seen: SeenStorm[];
  storms: Warning[];
  watches: Watch[];
  now: number;
}

const earlierSightings = (
  storm: Warning,
  { seen, storms, watches, now }: Context
) => {
  const covered = watchesUnder(storm, watches);
  const separate = storms.filter(
    (each) =>
      each.phenomenon === storm.phenomenon &&
      !touches(each, storm) &&
      watchesUnder(each, covered).length > 0
  );
  // A record has not moved while a separate storm still fills its hours.
  const wasMoved = (record: SeenStorm) =>
    gapBetween(record, storm) <=
      (record.endsAt > now ? MAX_POSTPONEMENT : MAX_LAPSE) &&
    !separate.some((each) => touches(each, record));
  return seen.filter(
    (record) =>
      record.phenomenon === storm.phenomenon &&
      (touches(record, storm) || wasMoved(record))
  );
};

export interface Sighting {
  /** True where a place under the storm has not been told of it at this level. */
  isNews: boolean;
  /** The records once the user knows of the storm. */
  seen: SeenStorm[];
}

export const sight = (storm: Warning, context: Context): Sighting => {
  const { seen, watches } = context;
  const municipalities = municipalitiesUnder(storm);
  const earlier = earlierSightings(storm, context);
  const told = earlier
    .filter(({ level }) => severityOf(level) >= severityOf(storm.level))
    .flatMap((record) => watchesIn(record.municipalities, watches));
  const same = earlier.filter(({ level }) => level === storm.level);
  const record: SeenStorm = {
    phenomenon: storm.phenomenon,
    level: storm.level,
    municipalities: unique([
      ...same.flatMap((each) => each.municipalities),
      ...municipalities,
    ]),
    ...spanning([storm, ...same]),
  };
  return {
    isNews: watchesIn(municipalities, watches).some(
      (watch) => !told.includes(watch)
    ),
    seen: [...seen.filter((each) => !same.includes(each)), record],
  };
};

export const pruneSeen = (seen: SeenStorm[], now: number) =>
  seen.filter(({ endsAt }) => now - endsAt < KEPT_AFTER_END);
