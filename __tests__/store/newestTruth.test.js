import { DAY, HOUR, MINUTE, SECOND } from '@config/durations';
import { currentWeather } from '@domain/weather/current';
import * as weatherMappers from '@network/lhmt/weatherMappers';
import { clockRead } from '@store/device/deviceSlice';
import { reportFailure, shareFailures } from '@store/failures/failureThunks';
import { located } from '@store/location/locationEvents';
import { createFakeLhmt } from '../support/fakeLhmt';
import { createPhone, NOW, pass, town } from './app';

let phone;
let lhmt;
let app;
beforeEach(async () => {
  phone = createPhone();
  lhmt = phone.lhmt;
  app = await phone.launch();
  await app.pick('kaunas');
});
afterEach(() => jest.restoreAllMocks());

const ARGS = {
  forecast: 'kaunas',
  readings: town('kaunas'),
  waterReading: 'a',
};
const refetch = async (kind) => {
  await app.refresh(kind, ARGS[kind], true);
  return app.resource(kind, ARGS[kind]);
};
/** From now on LHMT answers as it would at another time. */
const answerAsAt = (time) => {
  const { respond } = createFakeLhmt(() => time);
  lhmt.respond = respond;
};
const never = () => new Promise(() => {});

describe.each(Object.keys(ARGS))('%s', (kind) => {
  test.each([-4 * DAY, -2 * HOUR, 2 * DAY])(
    'is not replaced by a reply dated %d ms away',
    async (shift) => {
      const { value } = await refetch(kind);
      answerAsAt(NOW + shift);
      expect((await refetch(kind)).value).toEqual(value);
    }
  );
});

describe('observations', () => {
  test('that every station answers with 404 fail, and keep the old reading', async () => {
    const { value } = await refetch('readings');
    lhmt.faults = { latest: { status: 404 } };
    expect(await refetch('readings')).toMatchObject({
      value,
      failure: { kind: 'notFound' },
    });
  });

  test('come fresh from the next station where the nearest answers 500', async () => {
    lhmt.stations = [
      ...lhmt.stations,
      {
        code: 'prienu-ams',
        name: 'Prienų AMS',
        coordinates: { latitude: 54.64, longitude: 23.94 },
      },
    ];
    await refetch('readings');
    await pass(2.5 * HOUR);
    lhmt.faults = { 'kauno-ams': { status: 500 } };
    const { temperature } = currentWeather(
      (await refetch('readings')).value,
      Date.now()
    );
    expect(temperature).toMatchObject({
      station: { code: 'prienu-ams' },
      point: { time: NOW + 100 * MINUTE },
    });
    expect(app.getState().failures.log).toMatchObject([
      { task: 'readings', status: 500 },
    ]);
  });

  test('that are an empty list are no data, and no failure', async () => {
    lhmt.faults = { latest: { body: { observations: [] } } };
    const { value, failure } = await refetch('readings');
    expect([currentWeather(value, NOW), failure]).toEqual([null, undefined]);
  });
});

test('a first place list with 7 usable rows is refused', async () => {
  lhmt.places = lhmt.places.map((row, index) =>
    index < 7 ? row : { ...row, coordinates: null }
  );
  expect(await app.placeList()).toBeUndefined();
  expect(app.resource('places').failure.cause).toMatch(
    /^\d+ of \d+ rows: coordinates/
  );
});

describe('a slow disk', () => {
  test('does not hide a downloaded warning', async () => {
    phone.platform.storage.setItem = never;
    lhmt.alerts = [{ areas: ['Kauno apskritis'], from: NOW, to: NOW + HOUR }];
    await app.refresh('warnings');
    expect(app.resource('warnings').value.alerts).toHaveLength(1);
  });

  test('with one cache read that hangs lets the app start and fetch', async () => {
    const { getItem } = phone.platform.storage;
    phone.platform.storage.getItem = (key) =>
      key.includes(':forecast:') ? never() : getItem(key);
    const starting = phone
      .launch()
      .then((started) => started.openHome('kaunas').then(() => started));
    await pass(3 * SECOND);
    expect(
      (await starting).resource('forecast', 'kaunas').value.placeCode
    ).toBe('kaunas');
  });
});

test('Retry-After binds a cold start too, and the wait ends with it', async () => {
  lhmt.faults = {
    'long-term': { status: 429, headers: { 'retry-after': '3600' } },
  };
  await refetch('forecast');
  lhmt.faults = {};
  lhmt.requests = [];
  await pass(30 * MINUTE);
  app = await phone.launch();
  expect((await refetch('forecast')).failure).toMatchObject({
    kind: 'busy',
    pausedUntil: NOW + HOUR,
  });
  expect(lhmt.requests).toEqual([]);
  await pass(30 * MINUTE);
  await app.refresh('forecast', 'kaunas');
  expect(app.resource('forecast', 'kaunas').failure).toBeUndefined();
});

test.each([
  [
    'On This Day',
    'climateDay',
    (year) => ({ station: 'kauno-ams', date: `${2017 + year}-01-06` }),
    10,
  ],
  ['Europe', 'forecast', (index) => `town-${index}`, 16],
  ['Water', 'waterReading', (index) => `vms-${index}`, 20],
])(
  '%s left open under 500s costs under 2,000 requests a day',
  async (_, kind, argOf, count) => {
    await app.openHome('kaunas');
    lhmt.faults = { 'meteo.lt': { status: 500, body: '' } };
    lhmt.requests = [];
    for (let minute = 0; minute < DAY / MINUTE; minute++) {
      jest.setSystemTime(Date.now() + MINUTE);
      app.dispatch(clockRead(Date.now()));
      await Promise.all([
        app.keepUp(),
        ...Array.from({ length: count }, (__, index) =>
          app.refresh(kind, argOf(index))
        ),
      ]);
    }
    expect(lhmt.requests.length).toBeLessThan(2000);
    // Warnings are still tried every ten minutes.
    expect(
      lhmt.requests.filter((url) => url.includes('list_JSON')).length
    ).toBeGreaterThan(140);
  }
);

describe('the failure log', () => {
  const log = () => app.getState().failures.log;

  test('has a fault of the app’s own with its address and cause, also after a restart', async () => {
    jest
      .spyOn(weatherMappers, 'mapForecast')
      .mockImplementation(() => null.points);
    expect((await refetch('forecast')).failure.kind).toBe('internal');
    await pass();
    app = await phone.launch();
    expect(log()).toEqual([
      {
        at: NOW,
        task: 'forecast',
        address: 'https://api.meteo.lt/v1/places/…/forecasts/long-term',
        count: 1,
        status: 200,
        cause: expect.stringMatching(/^TypeError/),
      },
    ]);
  });

  test('has the schema’s issue, and is shared without the user’s place', async () => {
    const location = {
      place: town('kaunas'),
      municipalities: ['LT019'],
      abroadKm: null,
      locatedAt: NOW,
    };
    app.dispatch(located({ location, wanted: true }));
    lhmt.faults = { 'long-term': { body: { forecastTimestamps: 7 } } };
    await refetch('forecast');
    await app.dispatch(shareFailures());
    expect(phone.device.shared[0]).toMatch(
      /long-term · HTTP 200 · forecastTimestamps: .*Expected Array/
    );
    expect(phone.device.shared[0]).not.toMatch(/kaun/i);
  });

  test('keeps the last 20, and a repeat once', () => {
    for (let index = 0; index < 30; index++)
      app.dispatch(reportFailure('draw', `fault ${Math.min(index, 24)}`));
    expect(log().map(({ cause }) => cause)).toEqual(
      Array.from({ length: 20 }, (_, index) => `fault ${24 - index}`)
    );
  });
});
