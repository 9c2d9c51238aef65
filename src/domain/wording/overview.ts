// The Europe map's labels, and the line that says what time they are for.
import { clockTime } from '@utils/clock';
import { groupBy, sortBy } from '@utils/lists';
import type { MapMarker } from '../mapMessages';
import type { Place, WeatherPoint } from '../model';
import { currentStep, runningStep, stepStart } from '../weather/steps';
import type { Formatter } from './formatter';
import { placeName } from './places';
import { sentence, spokenPrecip } from './spoken';

interface TownForecast {
  town: Place;
  /** Undefined until it has loaded. */
  points: WeatherPoint[] | undefined;
}

const weatherNow = (points: WeatherPoint[], now: number) => {
  const running = runningStep(points, now);
  const current = currentStep(points, now) ?? running;
  return {
    airTemp: current?.airTemp,
    precip: running?.precip,
    time: current && clockTime(current.time),
    period:
      running && `${clockTime(stepStart(running))}–${clockTime(running.time)}`,
  };
};

export const overview = (
  forecasts: TownForecast[],
  format: Formatter,
  now: number
) => {
  const towns = forecasts.map(({ town, points }) => ({
    town,
    weather: points && weatherNow(points, now),
  }));
  const byPeriod = groupBy(
    towns.flatMap(({ weather }) => (weather?.period ? [weather] : [])),
    ({ period }) => period
  );
  const usual = sortBy([...byPeriod.values()], ({ length }) => -length)[0]?.[0];

  const markers = towns.map(({ town, weather }): MapMarker => {
    const { code, lat, lon } = town;
    const name = placeName(town, format);
    const bare = { id: code, kind: 'weather', lat, lon, name } as const;
    if (!weather) return { ...bare, label: name };
    const { airTemp, precip, period } = weather;
    // A forecast that could not be renewed may have reached its longer steps.
    const ownPeriod = period === usual?.period ? null : period;
    return {
      ...bare,
      values: [
        format.temperature(airTemp),
        ...(precip ? [format.precip(precip)] : []),
        ...(ownPeriod ? [`(${ownPeriod})`] : []),
      ],
      label: sentence([
        name,
        format.spokenTemperature(airTemp),
        spokenPrecip(precip, format),
        ownPeriod,
      ]),
    };
  });
  const note =
    usual &&
    format.t('maps.europeNote', { time: usual.time, period: usual.period });
  return { markers, note };
};
