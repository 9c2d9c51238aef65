import type { Place, Station, StationReadings } from '@domain/model';
import { currentWeather, hasRecent } from '@domain/weather/current';
import {
  bestSupplier,
  EXTRAS,
  measures,
  stationsInRange,
  type NearbyStation,
} from '@domain/weather/stations';
import { failureKindOf } from '@network/failure';
import type { WeatherClient } from '@network/weatherClient';
import { isPresent } from '@utils/lists';

const MAX_STATIONS = 4;

/**
 * Reads the nearest station and one that supplies what it lacks. Further ones
 * are tried only where those turn out to have nothing recent.
 */
export const gatherReadings = async (
  place: Place,
  stations: Station[],
  client: WeatherClient,
  previous: StationReadings[] = []
) => {
  const inRange = stationsInRange(place, stations);
  const readings: StationReadings[] = [];
  const tried: NearbyStation[] = [];
  const failures: unknown[] = [];

  const read = async (nearby: NearbyStation) => {
    tried.push(nearby);
    try {
      readings.push({
        ...nearby,
        points: await client.observations(nearby.station.code),
      });
    } catch (error) {
      failures.push(error);
    }
  };

  const nextRound = () => {
    const untried = inRange.filter((nearby) => !tried.includes(nearby));
    const nearest = hasRecent(readings, 'temperature', Date.now())
      ? undefined
      : untried[0];
    const missing = EXTRAS.filter(
      (extra) =>
        !hasRecent(readings, extra, Date.now()) &&
        !(nearest && measures(nearest.station, extra))
    );
    return [nearest, bestSupplier(untried, missing)].filter(isPresent);
  };

  // Other stations would only time out or be refused as well.
  const isHopeless = () =>
    failures.some((error) =>
      ['timeout', 'busy'].includes(failureKindOf(error))
    );

  for (let round = nextRound(); round.length > 0; round = nextRound()) {
    await Promise.all(round.map(read));
    if (tried.length >= MAX_STATIONS || isHopeless()) break;
  }
  if (failures.length > 0 && !currentWeather(readings, Date.now()))
    throw failures[0];

  // A station that gave nothing this time keeps the hours it gave before.
  const answered = readings.filter(({ points }) =>
    points.some(({ airTemp }) => airTemp !== null)
  );
  const kept = previous.filter(
    ({ station: { code } }) =>
      tried.some(({ station }) => station.code === code) &&
      !answered.some(({ station }) => station.code === code)
  );
  const isKept = ({ station }: StationReadings) =>
    kept.some((each) => each.station.code === station.code);
  return [...readings.filter((each) => !isKept(each)), ...kept];
};
