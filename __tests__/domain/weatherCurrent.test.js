import { HOUR, MINUTE } from '@config/durations';
import { isLithuanian } from '@domain/model';
import { borrowedValues, currentWeather } from '@domain/weather/current';
import { EXTRAS, longRecordStation } from '@domain/weather/stations';
import { RequestFailure } from '@network/failure';
import { mapPlaces, mapStations } from '@network/lhmt/listMappers';
import { gatherReadings, withEarlier } from '@store/resources/gatherReadings';
import { describeShared, readShared } from '../support/shared';
import { point, readingsAt } from './weatherPoints';

const NOON = Date.parse('2027-01-06T10:00:00Z');
const NOW = NOON + 20 * MINUTE;
const BASIC = {
  feelsLike: null,
  windSpeed: null,
  pressure: null,
  conditionCode: null,
};
const BLANK = { ...BASIC, airTemp: null, humidity: null };
const codeOf = (source) => source?.station.code;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe('the current weather', () => {
  const far = readingsAt('far', 30, [point(NOON)]);
  const nearWith = (...points) => readingsAt('near', 2, points);

  test('borrows what the nearest station lacks, and says so', () => {
    const near = nearWith(point(NOON, { ...BASIC, humidity: 0 }));
    const weather = currentWeather([far, near], NOW);
    expect(codeOf(weather.temperature)).toBe('near');
    expect(codeOf(weather.humidity)).toBe('near');
    expect(borrowedValues(weather)).toMatchObject([
      {
        source: { km: 30 },
        values: ['wind', 'condition', 'feelsLike', 'pressure'],
      },
    ]);
  });

  test('passes over a last row of nulls', () => {
    const near = nearWith(point(NOON - HOUR), point(NOON, BLANK));
    const weather = currentWeather([near], NOW);
    expect(weather.temperature.point.time).toBe(NOON - HOUR);
    expect(borrowedValues(weather)).toEqual([]);
  });

  test('passes over an unknown condition', () => {
    const near = nearWith(point(NOON, { conditionCode: 'frogs' }));
    expect(codeOf(currentWeather([near, far], NOW).condition)).toBe('far');
  });

  test('prefers a recent reading to a nearer old one', () => {
    const near = nearWith(point(NOON - 4 * HOUR));
    expect(codeOf(currentWeather([near, far], NOW).temperature)).toBe('far');
  });

  test('never puts an old wind beside a recent temperature', () => {
    const near = nearWith(point(NOON - 9 * HOUR), point(NOON, BASIC));
    expect(currentWeather([near], NOW).wind).toBeNull();
  });

  test('is old past three hours', () => {
    expect(currentWeather([far], NOON + 3 * HOUR).old).toBe(false);
    expect(currentWeather([far], NOON + 3 * HOUR + 1).old).toBe(true);
  });

  test('is missing with no temperature, or only one from the future', () => {
    expect(currentWeather([nearWith(point(NOON, BLANK))], NOW)).toBeNull();
    expect(currentWeather([far], NOON - 5 * HOUR)).toBeNull();
  });
});

describe('gathering readings', () => {
  const place = { lat: 55, lon: 24, countryCode: 'LT' };
  // Alytus measures no extras; the others measure all. Vilnius is 56 km off.
  const stations = [
    ['alytaus-ams', 55.01],
    ['kauno-ams', 55.2],
    ['birzu-ams', 55.3],
    ['vilniaus-ams', 55.5],
  ].map(([code, lat]) => ({ code, name: code, lat, lon: 24, type: 'meteo' }));

  const gather = async (replies, previous = []) => {
    const asked = [];
    const observations = async (code) => {
      asked.push(code);
      const reply = replies[code] ?? (code === 'alytaus-ams' ? BASIC : {});
      if (reply instanceof Error) throw reply;
      return [point(NOON, reply)];
    };
    const all = await gatherReadings(place, stations, {
      client: { observations },
      previous,
      report: () => {},
    });
    return { asked, weather: currentWeather(withEarlier(all, previous), NOW) };
  };
  const down = new RequestFailure('unavailable', 'down');

  test('asks the nearest station and one that has the rest', async () => {
    const { asked } = await gather({});
    expect(asked).toEqual(['alytaus-ams', 'kauno-ams']);
  });

  test.each([BLANK, down])('goes on where one is out', async (reply) => {
    const { weather } = await gather({ 'kauno-ams': reply });
    expect(codeOf(weather.wind)).toBe('birzu-ams');
  });

  test('never goes past 50 km', async () => {
    const { asked, weather } = await gather({
      'kauno-ams': BLANK,
      'birzu-ams': BLANK,
    });
    expect(asked).not.toContain('vilniaus-ams');
    expect(weather.wind).toBeNull();
  });

  beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
  });

  test.each([
    [0, 'alytaus-ams'],
    [2, 'kauno-ams'],
  ])(
    'with a failing station’s reading %d hours old, shows %s',
    async (hours, shown) => {
      const before = readingsAt('alytaus-ams', 1, [
        point(NOON - hours * HOUR, BASIC),
      ]);
      const { weather } = await gather({ 'alytaus-ams': down }, [before]);
      expect(codeOf(weather.temperature)).toBe(shown);
    }
  );

  test('keeps the wind of a supplier that fails', async () => {
    const before = readingsAt('kauno-ams', 22, [point(NOON - HOUR)]);
    const { weather } = await gather({ 'kauno-ams': down, 'birzu-ams': down }, [
      before,
    ]);
    expect(codeOf(weather.wind)).toBe('kauno-ams');
  });

  test('fails where every station does', async () => {
    const replies = Object.fromEntries(stations.map((s) => [s.code, down]));
    await expect(gather(replies)).rejects.toBe(down);
  });

  test('history comes from a station with ten years of wind', () => {
    expect(codeOf(longRecordStation(place, stations))).toBe('kauno-ams');
    expect(
      longRecordStation({ ...place, countryCode: 'LV' }, stations)
    ).toBeNull();
  });
});

describeShared('the real stations', () => {
  test('serve 97% of places in full, with two requests at most', async () => {
    jest.useFakeTimers({ now: NOW });
    const capture = (name) => readShared(`lhmt/captures/${name}.json`);
    const places = mapPlaces(capture('places')).filter(isLithuanian);
    const stations = mapStations(capture('stations'));
    const traits = capture('reference/station-capabilities-2026-09-12');
    const observations = async (code) => {
      const has = traits.find((each) => each.code === code);
      return [
        point(NOON, {
          windSpeed: has.wind ? 4 : null,
          pressure: has.pressure ? 1012 : null,
          conditionCode: has.cloudAndCondition ? 'cloudy' : null,
        }),
      ];
    };

    let served = 0;
    let mostRequests = 0;
    for (const place of places) {
      const all = await gatherReadings(place, stations, {
        client: { observations },
      });
      const weather = currentWeather(all, NOW);
      if (EXTRAS.every((extra) => weather[extra])) served++;
      mostRequests = Math.max(mostRequests, all.length);
    }
    expect(places).toHaveLength(2324);
    expect(served / places.length).toBeGreaterThanOrEqual(0.97);
    expect(mostRequests).toBe(2);
  });
});
