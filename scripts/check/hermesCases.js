// The rules that hermes.js runs on both engines. Each case gives a list.
import { DAY, HOUR } from '@config/durations';
import { easter, feastsOn, nameDaysOn } from '@domain/calendar';
import { resolveFix } from '@domain/places/locate';
import { SEATS } from '@domain/places/municipalities';
import { highlight } from '@domain/search/highlight';
import { queryWords } from '@domain/search/query';
import { searchPlaces } from '@domain/search/searchPlaces';
import { isDaylight, moonAt, sunTimes } from '@domain/sky';
import { userPlaceOf } from '@domain/places/userPlace';
import { noticeOf } from '@domain/tray';
import { findNews, toldBy } from '@domain/warnings/news';
import { forecastDays } from '@domain/weather/days';
import { tableHours } from '@domain/weather/dayTable';
import { outlookOf } from '@domain/outlook/outlook';
import { createFormatter } from '@domain/wording/formatter';
import { outlookLines } from '@domain/wording/outlook';
import { placeDetail } from '@domain/wording/places';
import * as lists from '@network/lhmt/listMappers';
import { newestWarningFile } from '@network/lhmt/warningFeed';
import { mapWarnings } from '@network/lhmt/warningMapper';
import * as weather from '@network/lhmt/weatherMappers';
import * as clock from '@utils/clock';
import { range } from '@utils/lists';
import { compareLithuanian, fold } from '@utils/text';
import { createFakeLhmt } from '../../__tests__/support/fakeLhmt';

const WINTER = Date.UTC(2027, 0, 6, 10, 20);
const CLOCK_CHANGES = [Date.UTC(2027, 2, 28, 1), Date.UTC(2027, 9, 31, 1)];
const MOMENTS = [WINTER, ...CLOCK_CHANGES.map((time) => time - 2 * DAY)];
const YEAR = range(366).map((day) => clock.makeDate(2028, 1, day + 1));
const FORECAST = '/v1/places/kaunas/forecasts/long-term';
const OBSERVATIONS = '/v1/stations/kauno-ams/observations/latest';
const QUERIES = [
  ...SEATS.flatMap(({ name }) => [name.slice(0, 2), name.toUpperCase()]),
  ...['Kaune', 'Šiauliuose', 'klaipdea', 'Вильнюс', 'ШЯУЛЯЙ', 'Wilno', '.*'],
  ...['S\u030Ciauliai', 'dainava kaunas', 'Papiškių k., Trakų r.', 'Kauno r.'],
];

const reply = (url, now = WINTER, changes = {}) => {
  const lhmt = Object.assign(
    createFakeLhmt(() => now),
    { forecast: (_, time) => ((time / HOUR) % 17) - 8.5, ...changes }
  );
  return JSON.parse(lhmt.respond(url).body);
};

const places = () => lists.mapPlaces(reply('/v1/places'));

const alertsFrom = (firstHour) => {
  const alerts = range(24).map((part) => ({
    areas: [part % 2 ? 'Kauno apskritis' : 'Šiaulių m. sav.'],
    severity: part < 18 ? 'Severe' : 'Extreme',
    from: WINTER + (firstHour + part) * HOUR,
    to: WINTER + (firstHour + part + 2) * HOUR - 1000,
  }));
  const file = reply('/pavojingi_met_reisk_ibl', WINTER, { alerts });
  return mapWarnings(file, WINTER).alerts;
};

const CASES = {
  clock: () =>
    CLOCK_CHANGES.flatMap((change) =>
      range(72).map((hour) => {
        const time = change + (hour - 36) * HOUR;
        const date = clock.dateOf(time);
        const hours = (clock.endOfDay(date) - clock.startOfDay(date)) / HOUR;
        return [date, clock.clockTime(time), hours, clock.dateParts(date)];
      })
    ),
  parseInstant: () =>
    [
      '2027-03-28 01:00:00',
      '2027-03-28T01:00',
      '2027-10-31T03:30:00+03:00',
      '2027-10-31T03:30:00.250Z',
      '2027-02-30 00:00:00',
      'tomorrow',
    ].map(clock.parseInstant),
  mappers: () => [
    ...places(),
    ...lists.mapStations(reply('/v1/stations')),
    ...lists.mapWaterStations(reply('/v1/hydro-stations')),
    ...weather.mapForecast(reply(FORECAST), 'kaunas').points,
    ...weather.mapObservations(reply(OBSERVATIONS)),
    weather.mapWaterReading(reply('/measured/latest')),
    newestWarningFile(reply('/list_JSON.php')),
  ],
  forecastDays: () =>
    MOMENTS.flatMap((now) =>
      forecastDays(
        weather.mapForecast(reply(FORECAST, now), 'kaunas').points,
        weather.mapObservations(reply(OBSERVATIONS, now)),
        now
      ).flatMap((day) => [day, tableHours(day)])
    ),
  outlook: () =>
    range(40).map((hour) => {
      const { points } = weather.mapForecast(reply(FORECAST), 'kaunas');
      const now = WINTER + 2 * hour * HOUR;
      return outlookLines(
        outlookOf(points, now),
        createFormatter('lt', 'ms'),
        now
      );
    }),
  warnings: () => {
    const saved = SEATS.slice(0, 6).map(userPlaceOf);
    let told = [];
    return [9, 10, 5, 30].map((firstHour) => {
      const alerts = alertsFrom(firstHour);
      const found = findNews(alerts, saved, told, WINTER);
      told = [...found.told, ...toldBy(alerts, saved, WINTER)];
      const format = createFormatter('lt', 'ms');
      const situation = {
        bulletin: { alerts, doubts: [] },
        places: saved,
        format,
        now: WINTER,
      };
      return [found, noticeOf('wind', undefined, situation)];
    });
  },
  text: () =>
    SEATS.map(({ name }) => name)
      .sort(compareLithuanian)
      .map(fold),
  search: () => {
    const [list, format] = [places(), createFormatter('lt', 'ms')];
    return QUERIES.map((query) =>
      searchPlaces(list, query, SEATS[1]).map((place, _, listed) =>
        highlight(
          [place.name, placeDetail(place, listed, format)],
          queryWords(query)
        )
      )
    );
  },
  resolveFix: () => {
    const list = places();
    return range(144).map((cell) => {
      const lat = 53.6 + Math.floor(cell / 12) * 0.27;
      const fix = { lat, lon: 20.5 + (cell % 12) * 0.6, accuracy: cell * 90 };
      return resolveFix(fix, list, SEATS[1], WINTER);
    });
  },
  sky: () =>
    YEAR.map((date) => [
      sunTimes(date, SEATS[0]),
      isDaylight(clock.startOfDay(date) + 7 * HOUR, SEATS[0]),
      moonAt(clock.noonOf(date)),
    ]),
  calendar: () => [
    ...range(40).map((year) => easter(2020 + year)),
    ...YEAR.map((date) => [feastsOn(date), nameDaysOn(date)]),
  ],
  formatter: () =>
    [createFormatter('lt', 'ms'), createFormatter('en', 'kmh')].flatMap(
      (format) =>
        [-21, -2.5, -0.4, 0, 0.04, 1, 1.05, 2, 9, 10, 11, 21, 22, 101].map(
          (value) => [
            format.temperature(value, 1),
            format.spokenTemperature(value),
            format.spokenTemperature(value, 1),
            format.spokenWind(Math.abs(value)),
            format.precip(Math.abs(value)),
            format.age(WINTER - Math.abs(value) * DAY, WINTER),
            format.longDate(clock.dateOf(WINTER + value * DAY)),
            format.moment(WINTER + value * DAY, WINTER),
          ]
        )
    ),
};

export const run = () =>
  Object.fromEntries(
    Object.entries(CASES).map(([name, resultsOf]) => {
      try {
        return [name, { results: resultsOf() }];
      } catch (error) {
        return [name, { error: error.stack }];
      }
    })
  );
