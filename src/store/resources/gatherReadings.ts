import { SECOND } from '@config/durations';
import type { ReportFailure } from '@domain/failure';
import type { Place, Station, StationReadings } from '@domain/model';
import { isAhead } from '@domain/weather/age';
import { hasRecent } from '@domain/weather/current';
import {
  bestSupplier,
  EXTRAS,
  measures,
  stationsInRange,
  type NearbyStation,
} from '@domain/weather/stations';
import { failureOf, RequestFailure } from '@network/failure';
import type { WeatherClient } from '@network/weatherClient';
import { within } from '@utils/async';
import { isPresent } from '@utils/lists';
import { highest } from '@utils/numbers';

const MAX_STATIONS = 4;
const STATION_PATIENCE = 3 * SECOND;

interface Context {
  client: WeatherClient;
  report: ReportFailure;
  previous: StationReadings[] | undefined;
}

/** The latest hour with a temperature, or 0. */
const latestOf = (all: StationReadings[]) =>
  highest(
    all
      .flatMap(({ points }) => points)
      .filter(
        ({ time, airTemp }) => airTemp !== null && !isAhead(time, Date.now())
      )
      .map(({ time }) => time)
  ) ?? 0;

/** An older reply never replaces a newer one, but old hours never hide fresh ones. */
export const withEarlier = (
  answers: StationReadings[],
  previous: StationReadings[]
) => {
  const byStation = new Map(answers.map((each) => [each.station.code, each]));
  for (const earlier of previous) {
    const { code } = earlier.station;
    const answered = latestOf(
      answers.filter(({ station }) => station.code === code)
    );
    const farther = latestOf(answers.filter(({ km }) => km > earlier.km));
    const latest = latestOf([earlier]);
    if (latest > answered && (answered > 0 || latest >= farther))
      byStation.set(code, earlier);
  }
  return [...byStation.values()];
};

/**
 * Reads the nearest station and one that supplies what it lacks. Further ones
 * are tried only where those are slow, or turn out to have nothing recent.
 */
export const gatherReadings = async (
  place: Place,
  stations: Station[],
  { client, report, previous = [] }: Context
) => {
  const inRange = stationsInRange(place, stations);
  const answers: StationReadings[] = [];
  const tried: NearbyStation[] = [];
  const failures: unknown[] = [];

  const read = async (nearby: NearbyStation) => {
    tried.push(nearby);
    try {
      const points = await client.observations(nearby.station.code);
      if (points[0] && isAhead(points[0].time, Date.now()))
        throw new RequestFailure(
          'unreadable',
          'A station’s readings are dated ahead'
        );
      answers.push({ ...nearby, points });
    } catch (error) {
      failures.push(error);
    }
  };

  const nextRound = () => {
    const untried = inRange.filter((nearby) => !tried.includes(nearby));
    const nearest = hasRecent(answers, 'temperature', Date.now())
      ? undefined
      : untried[0];
    const missing = EXTRAS.filter(
      (extra) =>
        !hasRecent(answers, extra, Date.now()) &&
        !(nearest && measures(nearest.station, extra))
    );
    return [nearest, bestSupplier(untried, missing)].filter(isPresent);
  };

  // One station may hang by itself. After two slow rounds, or a refusal, it is the host.
  const reads: Promise<void>[] = [];
  let slowRounds = 0;
  for (let round = nextRound(); round.length > 0; round = nextRound()) {
    reads.push(...round.map(read));
    const answered = Promise.all(reads.slice(-round.length));
    if (!(await within(answered, STATION_PATIENCE, null))) slowRounds++;
    const isRefused = failures.some((each) => failureOf(each).kind === 'busy');
    if (tried.length >= MAX_STATIONS || slowRounds > 1 || isRefused) break;
  }
  await Promise.all(reads);
  const isGain =
    hasRecent(answers, 'temperature', Date.now()) ||
    latestOf(answers) > latestOf(previous);
  if (failures.length > 0 && !isGain) throw failures[0];
  for (const error of failures) report('readings', error);
  return answers;
};
