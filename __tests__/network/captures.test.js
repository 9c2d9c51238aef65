import { readFileSync } from 'node:fs';
import { conditionOf } from '@domain/weather/conditions';
import { forecastSteps } from '@domain/weather/steps';
import { createLiveClient } from '@network/lhmt/liveClient';
import { describeShared, sharedPath } from '../support/shared';
import { serveOnLoopback } from './loopback';

describeShared('the live client on real responses', () => {
  const server = serveOnLoopback();
  const capture = (file) =>
    readFileSync(sharedPath(`lhmt/captures/${file}.json`), 'utf8');
  const serving = (file, part = 'api.meteo.lt') => {
    server.lhmt.faults[part] = { body: capture(file) };
    return createLiveClient({ proxyPrefix: server.prefix });
  };
  const MEASURED = {
    airTemp: 'airTemperature',
    feelsLike: 'feelsLikeTemperature',
    windSpeed: 'windSpeed',
    windGust: 'windGust',
    windDir: 'windDirection',
    cloudCover: 'cloudCover',
    pressure: 'seaLevelPressure',
    humidity: 'relativeHumidity',
    conditionCode: 'conditionCode',
  };
  const expectedPoint = (row) => ({
    time: Date.parse(`${row.forecastTimeUtc ?? row.observationTimeUtc}Z`),
    precip: row.totalPrecipitation ?? row.precipitation ?? null,
    ...Object.fromEntries(
      Object.entries(MEASURED).map(([ours, its]) => [ours, row[its] ?? null])
    ),
  });
  const unknownCodes = (points) =>
    points.filter(({ conditionCode: code }) => code && !conditionOf(code));

  test('reads every place and station', async () => {
    const places = await serving('places').places();
    expect(places).toHaveLength(2444);
    expect(places.find(({ code }) => code === 'siauliai')).toMatchObject({
      name: 'Šiauliai',
      municipality: 'Šiaulių miesto savivaldybė',
      countryCode: 'LT',
    });
    expect(await serving('stations').stations()).toHaveLength(52);
    const water = await serving('hydro/hydro-stations').waterStations();
    expect(water.filter(({ waterBody }) => waterBody)).toHaveLength(97);
  });

  test.each([
    'klaipeda-2026-10-24',
    'kaunas-2021-08-25-old-codes',
    'timestamps-only-2023-08-29',
    'vilnius-2024-01-18-TRUNCATED',
  ])('keeps every value and step of the forecast %s', async (name) => {
    const file = `forecasts/${name}`;
    const { points } = await serving(file).forecast('place');
    expect(points).toEqual(
      JSON.parse(capture(file)).forecastTimestamps.map(expectedPoint)
    );
    expect(unknownCodes(points)).toEqual([]);
    if (name.endsWith('TRUNCATED')) return;
    const covered = forecastSteps(points).map(({ hours }) => hours);
    expect(covered.slice(1)).toEqual(
      points.slice(1).map(({ time }, i) => (time - points[i].time) / 3_600_000)
    );
  });

  test.each([
    'latest-2026-10-24',
    '2024-01-07',
    '2024-01-08',
    '2024-02-29',
    '2024-03-30',
    '2024-03-31',
    '2024-05-18',
    '2024-10-26',
    '2024-10-27',
  ])('keeps every value of the observations %s', async (name) => {
    const file = `observations/vilniaus-ams-${name}`;
    const points = await serving(file).observations('vilniaus-ams');
    expect(points).toEqual(
      JSON.parse(capture(file)).observations.map(expectedPoint)
    );
    expect(unknownCodes(points)).toEqual([]);
  });

  test('makes a Vilnius day of two UTC days', async () => {
    serving('observations/vilniaus-ams-2024-01-07', '2024-01-07');
    const client = serving(
      'observations/vilniaus-ams-2024-01-08',
      '2024-01-08'
    );
    const temperatures = ['07', '08']
      .flatMap(
        (day) =>
          JSON.parse(capture(`observations/vilniaus-ams-2024-01-${day}`))
            .observations
      )
      .slice(22, 46)
      .map((row) => row.airTemperature);
    expect(await client.climateDay('vilniaus-ams', '2024-01-08')).toMatchObject(
      { tMin: Math.min(...temperatures), tMax: Math.max(...temperatures) }
    );
  });

  test('reads water, and finds no temperature in daily history', async () => {
    expect(
      await serving('hydro/MOCK-nemajunu-vms-measured').waterReading('a')
    ).toEqual({ time: Date.parse('2026-10-26T13:00:00Z'), waterTemp: 9.8 });
    expect(
      await serving('hydro/aunuvenu-vms-historical-2024-01').waterReading('a')
    ).toBeNull();
  });

  test('reads the warning file', async () => {
    const client = serving('warnings/MOCK-lhmt-warning-file', 'pavojingi');
    expect(await client.warnings()).toMatchObject({
      doubts: [],
      alerts: [
        {
          phenomenon: 'wind',
          level: 'yellow',
          areas: [{ code: 'LT002', name: 'Kauno apskritis' }],
          startsAt: Date.parse('2025-09-30T12:00:00Z'),
          description: { lt: 'Stiprus vėjas iki 20 m/s' },
        },
      ],
    });
  });
});
