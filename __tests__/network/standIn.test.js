import * as v from 'valibot';
import { currentWeather } from '@domain/weather/current';
import { forecastDays } from '@domain/weather/days';
import { longRecordStation } from '@domain/weather/stations';
import { isLithuanian } from '@domain/model';
import { warningsOf } from '@domain/warnings/timeline';
import { createStandInClient } from '@network/standIn/standInClient';
import { gatherReadings } from '@store/resources/gatherReadings';
import { SOURCES } from '@store/resources/sources';

const client = createStandInClient('');

describe.each([
  '2027-01-06T21:59:00Z',
  '2027-03-27T22:01:00Z',
  '2027-10-31T10:00:00Z',
])('the stand-in at %s', (instant) => {
  const now = Date.parse(instant);
  beforeEach(() => {
    jest.useFakeTimers({ now });
  });

  test('gives every town an observation, ten days and a history', async () => {
    const stations = await client.stations();
    const lacking = [];
    for (const place of (await client.places()).filter(isLithuanian)) {
      const readings = await gatherReadings(place, stations, { client });
      const { points } = await client.forecast(place.code);
      const isFull =
        currentWeather(readings, now)?.old === false &&
        forecastDays(points, [], now).length === 10 &&
        longRecordStation(place, stations) !== null;
      if (!isFull) lacking.push(place.code);
    }
    expect(lacking).toEqual([]);
  });

  test('has warnings in force', async () => {
    expect(warningsOf((await client.warnings()).alerts, now)).toHaveLength(2);
  });

  test.each([
    ['climateDay', 'vilniaus-ams', '2024-10-27'],
    ['waterReading', 'kauno-vms'],
    ['roadReading', 'a1-raseiniai'],
    ['airQuality', 'kaunas'],
    ['uv', 'kaunas'],
  ])('has a value for %s', async (kind, ...args) => {
    const value = await client[kind](...args);
    expect(value).not.toBeNull();
    expect(v.is(SOURCES[kind].schema, value)).toBe(true);
  });
});
