import { isPresent, sortBy } from '@utils/lists';
import type { StationReadings, WeatherPoint } from '../model';
import { isAhead, isOldObservation } from './age';
import { conditionOf } from './conditions';
import type { Extra } from './stations';

/** The hour of one station that a value is taken from. */
export interface StationHour extends StationReadings {
  point: WeatherPoint;
}

type Measure = Extra | 'temperature' | 'humidity';

export type CurrentWeather = Record<Measure, StationHour | null> & {
  temperature: StationHour;
  old: boolean;
};

const HAS: Record<Measure, (point: WeatherPoint) => boolean> = {
  temperature: (point) => point.airTemp !== null,
  humidity: (point) => point.humidity !== null,
  wind: (point) => point.windSpeed !== null,
  pressure: (point) => point.pressure !== null,
  condition: (point) => conditionOf(point.conditionCode) !== null,
};

const latestOfEach = (all: StationReadings[], measure: Measure, now: number) =>
  sortBy(all, ({ km }) => km)
    .map((readings) => {
      const point = readings.points
        .filter((each) => !isAhead(each.time, now) && HAS[measure](each))
        .pop();
      return point && { ...readings, point };
    })
    .filter(isPresent);

const isRecent = ({ point }: StationHour, at: number) =>
  !isOldObservation(point.time, at);

export const hasRecent = (
  all: StationReadings[],
  measure: Measure,
  now: number
) => latestOfEach(all, measure, now).some((source) => isRecent(source, now));

/** Each value from the nearest station that has it; null with no temperature. */
export const currentWeather = (
  all: StationReadings[],
  now: number
): CurrentWeather | null => {
  const temperatures = latestOfEach(all, 'temperature', now);
  const recent = temperatures.find((source) => isRecent(source, now));
  const temperature =
    recent ?? sortBy(temperatures, ({ point }) => -point.time)[0];
  if (!temperature) return null;

  // Beside an old temperature, other values must be as recent as it is.
  const reference = recent ? now : temperature.point.time;
  const pick = (measure: Measure) =>
    latestOfEach(all, measure, now).find((source) =>
      isRecent(source, reference)
    ) ?? null;
  return {
    temperature,
    humidity: pick('humidity'),
    wind: pick('wind'),
    pressure: pick('pressure'),
    condition: pick('condition'),
    old: !recent,
  };
};

/** Feels-like needs wind, so it may come from the station that gives the wind. */
const feelsLikeSource = ({ temperature, wind }: CurrentWeather) =>
  [temperature, wind].find((source) => isPresent(source?.point.feelsLike)) ??
  null;

/** Another station lends only the chill of its wind, since its air may be far warmer. */
export const feelsLikeOf = (weather: CurrentWeather) => {
  const shown = weather.temperature.point.airTemp;
  const { feelsLike, airTemp } = feelsLikeSource(weather)?.point ?? {};
  return isPresent(shown) && isPresent(feelsLike) && isPresent(airTemp)
    ? feelsLike + (shown - airTemp)
    : null;
};

export type Borrowed = Exclude<Measure, 'temperature'> | 'feelsLike';

/** The values that come from another station or hour than the temperature. */
export const borrowedValues = (weather: CurrentWeather) => {
  const sources: [Borrowed, StationHour | null][] = [
    ['wind', weather.wind],
    ['condition', weather.condition],
    ['feelsLike', feelsLikeSource(weather)],
    ['humidity', weather.humidity],
    ['pressure', weather.pressure],
  ];
  const groups = new Map<
    WeatherPoint,
    { source: StationHour; values: Borrowed[] }
  >();
  for (const [value, source] of sources) {
    if (!source || source.point === weather.temperature.point) continue;
    const values = groups.get(source.point)?.values ?? [];
    groups.set(source.point, { source, values: [...values, value] });
  }
  return [...groups.values()];
};
