import { DAY, HOUR, MINUTE } from '@config/durations';
import { appResumed, connectivityRead } from '@store/device/deviceSlice';
import { clearCache, keepFresh } from '@store/resources/resourceThunks';
import { SOURCES } from '@store/resources/sources';
import { createPhone, NOW, pass, town } from './app';

let phone;
let lhmt;
let app;

const requestsOf = async (action) => {
  lhmt.requests = [];
  await action();
  await pass();
  return lhmt.requests;
};
const home = (code) => [
  app.resource('forecast', code),
  app.resource('readings', town(code)),
  app.resource('warnings'),
];

beforeEach(async () => {
  phone = createPhone();
  lhmt = phone.lhmt;
  app = await phone.launch();
});

describe('Home', () => {
  // Alytus is the dearest case: its own station has no wind.
  const firstRun = async () => {
    await app.placeList();
    await app.pick('alytus');
    await app.openHome('alytus');
  };
  const reopen = async () => {
    app = await phone.launch();
    await app.openHome('alytus');
  };

  test('costs 7 requests at first and none on reopening within 10 minutes', async () => {
    expect(await requestsOf(firstRun)).toHaveLength(7);
    await pass(10 * MINUTE - 1);
    expect(await requestsOf(reopen)).toEqual([]);
  });

  test('renews readings and warnings at 10 minutes, the forecast at 30', async () => {
    await firstRun();
    await pass(10 * MINUTE);
    const early = await requestsOf(reopen);
    expect(early).toHaveLength(4);
    expect(early.join()).not.toMatch(/long-term/);
    await pass(20 * MINUTE);
    expect((await requestsOf(reopen)).join()).toMatch(/long-term/);
  });

  test('has its old weather at start, before any request', async () => {
    await firstRun();
    await pass(DAY);
    expect(await requestsOf(async () => (app = await phone.launch()))).toEqual(
      []
    );
    expect(home('alytus').map(({ fetchedAt }) => fetchedAt)).toEqual([
      NOW,
      NOW,
      NOW,
    ]);
  });

  test('is fetched again when the clock is set back', async () => {
    await firstRun();
    jest.setSystemTime(NOW - 3 * DAY);
    await reopen();
    await pass();
    for (const { fetchedAt } of home('alytus'))
      expect(fetchedAt).toBe(NOW - 3 * DAY);
  });

  test.each([
    ['unavailable', { status: 500 }],
    ['busy', { status: 429 }],
    ['timeout', { delay: 60_000 }],
    ['unreadable', { body: '<html></html>' }],
    ['unreadable', { body: null }],
  ])('keeps its values, and says %s, after %j', async (failure, fault) => {
    await firstRun();
    const before = home('alytus');
    await pass(HOUR);
    lhmt.faults = { 'meteo.lt': fault };
    const opened = app.openHome('alytus');
    await pass(10_000);
    await opened;
    expect(home('alytus')).toMatchObject(
      before.map(({ value, fetchedAt }) => ({
        value,
        fetchedAt,
        failure: { kind: failure },
      }))
    );
  });

  test('retries a failure after a pause, or at once when told to', async () => {
    lhmt.faults = { 'long-term': { status: 500 } };
    const ask = (force) =>
      requestsOf(() => app.refresh('forecast', 'kaunas', force));
    await ask();
    expect(await ask()).toHaveLength(0);
    expect(await ask(true)).toHaveLength(1);
    lhmt.faults = {};
    await pass(2 * MINUTE);
    expect(await ask()).toHaveLength(1);
    expect(app.resource('forecast', 'kaunas').failure).toBeUndefined();
  });

  test('cuts a long pause short on resume', async () => {
    lhmt.faults = { 'long-term': { status: 500 } };
    const ask = (force) =>
      requestsOf(() => app.refresh('forecast', 'kaunas', force));
    for (let failure = 0; failure < 5; failure++) await ask(true);
    await pass(2 * MINUTE);
    await app.wake();
    expect(await ask()).toHaveLength(0);
    app.dispatch(appResumed());
    expect(await ask()).toHaveLength(1);
  });

  test('tries a refresh while said to be offline, and any reply ends that', async () => {
    app.dispatch(connectivityRead(false));
    lhmt.faults = { 'long-term': { status: 500 } };
    await app.refresh('forecast', 'kaunas', true);
    expect(app.resource('forecast', 'kaunas').failure.status).toBe(500);
    expect(app.getState().device.online).toBe(true);
  });

  test('asks for nothing offline, and catches up once back online', async () => {
    app.dispatch(connectivityRead(false));
    expect(await requestsOf(() => app.openHome('kaunas'))).toEqual([]);
    expect(home('kaunas')).toMatchObject(
      Array(3).fill({ failure: { kind: 'offline' } })
    );
    app.dispatch(connectivityRead(true));
    await app.openHome('kaunas');
    expect(home('kaunas')).toMatchObject(Array(3).fill({ fetchedAt: NOW }));
  });

  test('keeps a slow place’s answer under its own name', async () => {
    lhmt.forecast = (code) => (code === 'kaunas' ? 1 : 2);
    lhmt.faults = {
      'places/kaunas/': { delay: 8000 },
      'places/alytus/': { delay: 1000 },
    };
    void app.refresh('forecast', 'kaunas');
    void app.refresh('forecast', 'alytus');
    await pass(9000);
    const airTemp = (code) =>
      app.resource('forecast', code).value.points[0].airTemp;
    expect([airTemp('kaunas'), airTemp('alytus')]).toEqual([1, 2]);
  });
});

describe('the cache', () => {
  test.each([
    '{"value":{"placeCode":"kau',
    'null',
    JSON.stringify({ fetchedAt: NOW, value: { points: 'none' } }),
    JSON.stringify({ fetchedAt: NOW, value: null }),
  ])('takes %s for missing', async (text) => {
    phone.device.disk.set('live:cache:forecast:kaunas', text);
    await app.refresh('forecast', 'kaunas');
    expect(app.resource('forecast', 'kaunas').value.placeCode).toBe('kaunas');
  });

  const browse = async (name, count) => {
    for (let index = 0; index < count; index++) {
      await app.refresh('forecast', `${name}-${index}`);
      await pass(1000);
    }
    return Object.keys(phone.stored(':cache:forecast:'));
  };
  const { limit } = SOURCES.forecast;

  test('is bounded, and drops the oldest', async () => {
    const keys = await browse('town', limit + 20);
    expect(keys.length).toBeLessThanOrEqual(limit);
    expect(keys).toContain(`live:cache:forecast:town-${limit + 19}`);
    expect(keys).not.toContain('live:cache:forecast:town-0');
  });

  test('is bounded in memory too, where what a screen shows stays', async () => {
    const show = async (code) => {
      const leave = app.dispatch(keepFresh('forecast', [code]));
      await pass(1000);
      return leave;
    };
    const held = () =>
      app.dispatch((_, getState) =>
        Object.keys(getState().resources.queries).filter((key) =>
          key.startsWith('forecast:')
        )
      );
    app.dispatch(appResumed());
    await show('kaunas');
    for (let index = 0; index < limit + 20; index++)
      (await show(`town-${index}`))();
    await pass(1000);
    expect(held()).toHaveLength(limit);
    expect(held()).not.toContain('forecast:town-0');
    expect(app.resource('forecast', 'kaunas').value).toBeDefined();
  });

  test('keeps what was just fetched after the clock is set back', async () => {
    await browse('town', limit);
    jest.setSystemTime(NOW - 30 * DAY);
    expect(await browse('new', 1)).toContain('live:cache:forecast:new-0');
  });

  test('fills again when cleared with fetches under way', async () => {
    await app.pick('kaunas');
    const records = phone.stored(':user:');
    lhmt.faults = { 'meteo.lt': { delay: 1000 } };
    const opened = [app.openHome('kaunas')];
    await pass(500);
    await app.dispatch(clearCache());
    opened.push(app.openHome('kaunas'));
    await pass(5000);
    await Promise.all(opened);

    for (const resource of home('kaunas')) {
      expect(resource).toMatchObject({ fetching: false, failure: undefined });
      expect(resource.value).toBeDefined();
    }
    expect(phone.stored(':user:')).toEqual(records);
    expect(phone.device.widgets.at(-1)).toMatchObject({ placeName: 'Kaunas' });
  });

  test('does not blank the widget when cleared under a fetch', async () => {
    await app.pick('kaunas');
    await app.keepUp();
    await pass(HOUR);
    lhmt.faults = { 'meteo.lt': { delay: 1000 } };
    const upkeep = app.keepUp();
    await pass(500);
    await app.dispatch(clearCache());
    await pass(5000);
    await upkeep;
    expect(phone.device.widgets).not.toContain(null);
  });

  test('says so when it could not be cleared', async () => {
    phone.platform.storage.removeMany = () => Promise.reject(new Error('disk'));
    expect(await app.dispatch(clearCache())).toBe(false);
  });
});

describe.each(['places', 'stations', 'waterStations'])(
  'the list of %s',
  (kind) => {
    test.each([
      ['empty', () => []],
      [
        'mistyped',
        (rows) => rows.map((row) => ({ ...row, coordinates: null })),
      ],
      ['cut short', (rows) => rows.slice(0, 1)],
    ])('is not replaced by one that is %s', async (_, spoil) => {
      await app.refresh(kind);
      const { value } = app.resource(kind);
      lhmt[kind] = spoil(lhmt[kind]);
      await pass(31 * DAY);
      await app.refresh(kind);
      expect(app.resource(kind)).toMatchObject({
        value,
        failure: { kind: 'unreadable' },
      });
      expect(
        JSON.parse(phone.device.disk.get(`live:cache:${kind}:all`)).value
      ).toEqual(value);
    });
  }
);

test('an old place list serves at once while it is renewed', async () => {
  const old = await app.placeList();
  lhmt.places = lhmt.places.slice(1);
  lhmt.faults = { places: { delay: 5000 } };
  await pass(31 * DAY);
  expect(await app.placeList()).toEqual(old);
  await pass(5000);
  expect(await app.placeList()).toHaveLength(old.length - 1);
});

describe('a past day', () => {
  const day = { station: 'kauno-ams', date: '2024-01-06' };
  const look = async () => {
    app = await phone.launch();
    return requestsOf(() => app.refresh('climateDay', day));
  };

  test('is never fetched twice', async () => {
    expect(await look()).toHaveLength(2);
    await pass(365 * DAY);
    expect(await look()).toEqual([]);
    expect(app.resource('climateDay', day).value.tMax).toBe(4.2);
  });

  test.each([null, '4.2'])(
    'with temperatures of %j is no gap for good',
    async (reading) => {
      lhmt.observed = () => reading;
      await look();
      expect(app.resource('climateDay', day).value).toBeNull();
      expect(await look()).toEqual([]);

      lhmt.observed = () => 4.2;
      await pass(6 * HOUR);
      await look();
      expect(app.resource('climateDay', day).value?.tMax).toBe(4.2);
    }
  );
});

test('a water reading outlasts a 404', async () => {
  await app.refresh('waterReading', 'kauno-vms');
  lhmt.faults = { measured: { status: 404 } };
  await app.refresh('waterReading', 'kauno-vms', true);
  expect(app.resource('waterReading', 'kauno-vms').value.waterTemp).toBe(3.4);
});
