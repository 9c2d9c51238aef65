import fc from 'fast-check';
import * as v from 'valibot';
import { HOUR } from '@config/durations';
import * as model from '@domain/model';
import { Bulletin } from '@domain/warnings/bulletin';
import { RequestFailure } from '@network/failure';
import { mapPlaces, mapWaterStations } from '@network/lhmt/listMappers';
import { mapWarnings } from '@network/lhmt/warningMapper';
import {
  mapForecast,
  mapObservations,
  mapWaterReading,
} from '@network/lhmt/weatherMappers';
import { createFakeLhmt } from '../support/fakeLhmt';

const NOW = Date.parse('2027-01-06T10:00:00Z');
const lhmt = createFakeLhmt(() => NOW);
lhmt.alerts = ['wind', 'fog'].map((phenomenon) => ({
  phenomenon,
  areas: ['Kauno apskritis'],
  from: NOW,
  to: NOW + HOUR,
}));
const reply = (path) => JSON.parse(lhmt.respond(`/v1/${path}`).body);

const pathsIn = (json) =>
  Object.entries(json ?? {}).flatMap(([key, value]) => [
    [key],
    ...(typeof value === 'object' ? pathsIn(value) : []).map((rest) => [
      key,
      ...rest,
    ]),
  ]);
const spoil = (json, [key, ...rest], junk) => {
  if (json === null || typeof json !== 'object') return;
  if (rest.length > 0) spoil(json[key], rest, junk);
  else json[key] = junk;
};

test.each([
  ['places', mapPlaces, v.array(model.Place)],
  ['hydro-stations', mapWaterStations, v.array(model.WaterStation)],
  [
    'places/a/forecasts/long-term',
    (body) => mapForecast(body, 'a'),
    model.ForecastSnapshot,
  ],
  [
    'stations/a/observations/latest',
    mapObservations,
    v.array(model.WeatherPoint),
  ],
  ['a/measured/latest', mapWaterReading, v.nullable(model.WaterReading)],
  [
    'pavojingi_met_reisk_ibl',
    (body) => ({ ...mapWarnings(body, NOW), file: null }),
    Bulletin,
  ],
])('%s with junk anywhere fits the cache or is refused', (path, map, shape) => {
  const damage = fc.tuple(
    fc.constantFrom(...pathsIn(reply(path))),
    fc.jsonValue({ maxDepth: 1 })
  );
  const outcomeOf = (body) => {
    try {
      return v.is(shape, JSON.parse(JSON.stringify(map(body))));
    } catch (error) {
      return error instanceof RequestFailure;
    }
  };
  fc.assert(
    fc.property(fc.array(damage, { maxLength: 5 }), (damages) => {
      const body = reply(path);
      damages.forEach(([where, junk]) => spoil(body, where, junk));
      expect(outcomeOf(body)).toBe(true);
    }),
    { seed: 1, numRuns: 150 }
  );
});

describe('weather rows', () => {
  const observed = (...observations) => mapObservations({ observations });
  const row = (hour, values) => ({
    observationTimeUtc: `2027-01-06 ${hour}:00:00`,
    ...values,
  });

  test('are UTC, in order and once each', () => {
    const points = observed(row(11), row(10), null, row('xx'), row(11));
    expect(points.map(({ time }) => time)).toEqual([NOW, NOW + HOUR]);
  });

  test('keep a zero, and leave missing what is mistyped or impossible', () => {
    const values = {
      airTemperature: -999,
      windSpeed: '5',
      relativeHumidity: 0,
      conditionCode: 'frogs',
    };
    expect(observed(row(10, values))).toMatchObject([
      {
        airTemp: null,
        windSpeed: null,
        precip: null,
        humidity: 0,
        conditionCode: 'frogs',
      },
    ]);
  });

  test('with no temperature at all are no forecast', () => {
    const body = reply('places/a/forecasts/long-term');
    body.forecastTimestamps.forEach((step) => (step.airTemperature = null));
    expect(() => mapForecast(body, 'a')).toThrow(RequestFailure);
  });
});

test('a bad place is dropped alone', () => {
  const [first, ...rest] = reply('places');
  expect(mapPlaces([{ ...first, code: '..' }, ...rest])).toEqual(
    mapPlaces(rest)
  );
});
