import { HOUR, SECOND } from '@config/durations';
import { createLiveClient } from '@network/lhmt/liveClient';
import { holdClock, outcomeOf, serveOnLoopback, until } from './loopback';

const server = serveOnLoopback();
let client;
beforeEach(() => {
  client = createLiveClient({ proxyPrefix: server.prefix });
});

// Name, part of its URL, call, and what a 404 or an empty list comes to.
const ENDPOINTS = [
  ['places', '/places', () => client.places()],
  ['stations', '/stations', () => client.stations()],
  ['forecast', 'long-term', () => client.forecast('kaunas')],
  ['waterStations', 'hydro', () => client.waterStations()],
  ['roadStations', '/stations', () => client.roadStations()],
  ['warning index', 'list_JSON', () => client.warnings(), { empty: 'ok' }],
  ['warning file', 'pavojingi', () => client.warnings(), { empty: 'ok' }],
  ['observations', 'latest', () => client.observations('kauno-ams')],
  ...[
    ['roadReading', 'latest', () => client.roadReading('kauno-ams')],
    ['waterReading', 'latest', () => client.waterReading('kauno-vms')],
    [
      'climateDay',
      '2024-01-06',
      () => client.climateDay('kauno-ams', '2024-01-06'),
    ],
  ].map((endpoint) => [...endpoint, { missing: 'ok' }]),
].map(([name, part, call, outcomes]) => ({ name, part, call, ...outcomes }));

const withEveryValue = (json, value) =>
  JSON.stringify(json, (_, each) =>
    each !== null && typeof each === 'object' ? each : value
  );

describe.each(ENDPOINTS)('$name', ({ name, part, call, missing, empty }) => {
  const under = (fault) => {
    server.lhmt.faults = { [part]: fault };
    return outcomeOf(call());
  };
  const usualBody = async () => {
    await call();
    const url = server.lhmt.requests.find((each) => each.includes(part));
    return server.lhmt.respond(url).body;
  };

  test.each([
    ['nothing wrong', {}, 'ok'],
    ['a 404', { status: 404 }, missing ?? 'notFound'],
    ['a 429', { status: 429 }, 'busy'],
    ['a 500', { status: 500 }, 'unavailable'],
    ['an HTML page', { body: '<!doctype html><p>Sorry' }, 'unreadable'],
    ['no body', { body: '' }, 'unreadable'],
    ['an empty list', { body: [] }, empty ?? 'unreadable'],
    ['an empty object', { body: {} }, 'unreadable'],
    ['null', { body: null }, 'unreadable'],
    ['a list of nulls', { body: [null, null] }, 'unreadable'],
    ['a number', { body: 7 }, 'unreadable'],
  ])('with %s', async (_, fault, outcome) => {
    expect(await under(fault)).toBe(outcome);
  });

  test('cut off', async () => {
    const body = (await usualBody()).slice(0, -2);
    expect(await under({ body })).toBe('unreadable');
  });

  test('over 5 MB', async () => {
    const body = (await usualBody()).padEnd(5_000_001);
    expect(await under({ body })).toBe('unreadable');
  });

  test.each([null, true])('with %j for every value', async (value) => {
    server.lhmt.alerts = [{ areas: ['Kauno apskritis'], from: 0, to: HOUR }];
    const body = withEveryValue(JSON.parse(await usualBody()), value);
    // A row with no water temperature is no fault: none is measured under ice.
    // Nor is a warning file's, which keeps its doubts in the report.
    const isRead = ['waterReading', 'warning file'].includes(name);
    expect(await under({ body })).toBe(isRead ? 'ok' : 'unreadable');
  });

  test('silent for 10 seconds', async () => {
    holdClock();
    let asked = false;
    server.handle = (request, response) => {
      if (request.url.includes(part)) asked = true;
      else response.end(server.lhmt.respond(request.url).body);
    };
    const outcome = outcomeOf(call());
    await until(() => asked);
    jest.advanceTimersByTime(10 * SECOND);
    expect(await outcome).toBe('timeout');
  });
});

test('a reply that starts but never ends times out', async () => {
  holdClock();
  let started = false;
  server.handle = (_, response) => response.write('[', () => (started = true));
  const outcome = outcomeOf(client.places());
  await until(() => started);
  jest.advanceTimersByTime(10 * SECOND);
  expect(await outcome).toBe('timeout');
});

test('a dropped connection is a failure', async () => {
  server.handle = (request) => request.socket.destroy();
  expect(await outcomeOf(client.places())).toBe('unavailable');
});

test('a byte order mark is read past', async () => {
  server.lhmt.faults = { list_JSON: { body: '\uFEFF[]' } };
  expect(await client.warnings()).toEqual({
    alerts: [],
    file: null,
    doubts: [{ cause: 'The index is empty' }],
  });
});

test('a 404 for readings is no data, and never a zero', async () => {
  server.lhmt.faults = { observations: { status: 404 } };
  expect(
    await Promise.all([
      client.roadReading('a'),
      client.waterReading('a'),
      client.climateDay('a', '2024-01-06'),
    ])
  ).toEqual([null, null, null]);
});

test('what the provider lacks is no data, and costs no request', async () => {
  expect(await client.uv('kaunas')).toBeNull();
  expect(await client.airQuality('kaunas')).toBeNull();
  expect(server.lhmt.requests).toEqual([]);
});

test('a code stays one segment of the path', async () => {
  await client.forecast('a/b?c');
  expect(server.lhmt.requests).toEqual([
    'https://api.meteo.lt/v1/places/a%2Fb%3Fc/forecasts/long-term',
  ]);
});

test('radar frames are stamped in UTC, newest first', () => {
  const frames = client.radarFrames(Date.parse('2027-01-06T00:03:00Z'));
  expect(frames[0].imageUri).toMatch(/composite-202701060000\.png$/);
  expect(frames[1].imageUri).toMatch(/composite-202701052355\.png$/);
});

describe('the warning index', () => {
  const listing = (...urls) => {
    server.lhmt.faults = { list_JSON: { body: urls } };
    return outcomeOf(client.warnings());
  };

  // Were one followed, the prefix would still lead it to this test's server.
  test.each([
    'https://example.test/pavojingi_met_reisk_ibl/1',
    'https://meteo.lt.example.test/1',
    'https://notmeteo.lt/1',
    'https://www.meteo.lt@example.test/1',
    'https://example.test/www.meteo.lt/1',
    'https://example.test#.meteo.lt/1',
    'https://example.test\\.meteo.lt/1',
    'https://www.meteo.lt:8443/1',
  ])('is not followed to %s', async (url) => {
    expect(await listing(url)).toBe('unreadable');
    expect(server.lhmt.requests).toHaveLength(1);
  });

  test('is followed to its newest file only, and over HTTPS', async () => {
    const names = [
      '20270105235959-00000009',
      '20270106080000-00000011',
      '20270106080000-00000010',
    ];
    const folder = 'new.meteo.lt/meteo_jobs/pavojingi_met_reisk_ibl';
    expect(
      await listing(...names.map((name) => `http://${folder}/${name}`))
    ).toBe('ok');
    expect(server.lhmt.requests.slice(1)).toEqual([
      `https://${folder}/${names[1]}`,
    ]);
  });
});
