import fc from 'fast-check';
import { HOUR } from '@config/durations';
import { outlookOf } from '@domain/outlook/outlook';
import { createFormatter } from '@domain/wording/formatter';
import { outlookLines } from '@domain/wording/outlook';
import { mapForecast } from '@network/lhmt/weatherMappers';
import { startOfDay } from '@utils/clock';
import { describeShared, readShared } from '../support/shared';
import { readStationYear, STATION_YEARS } from '../support/stationYears';
import { faultsIn } from './outlookOracle';
import { hourly, stepped } from './weatherPoints';

const FRIDAY = startOfDay('2027-01-08');
const NOW = FRIDAY + 8.3 * HOUR;
const [en, lt] = ['en', 'lt'].map((language) =>
  createFormatter(language, 'ms')
);
const linesOf = (points, now = NOW, format = en, observed) =>
  outlookLines(outlookOf(points, now, observed), format, now);
const textOf = (...args) =>
  linesOf(...args)
    .join(' | ')
    .replace(/\s/g, ' ');

/** Each change is [first hour, last hour, values], counted from Friday's midnight. */
const forecast = (...changes) =>
  hourly(FRIDAY, 60, (hour) =>
    Object.assign(
      {},
      ...changes
        .filter(([from, to]) => hour >= from && hour <= to)
        .map(([, , values]) => values)
    )
  );
const fall = (conditionCode, precip = 0.1) => ({ conditionCode, precip });
const RAIN = fall('rain', 1);
const air = (airTemp) => ({ airTemp });
const gust = (windGust) => ({ windGust });

// prettier-ignore
test.each([
  [[], 'Dry for the next 24 hours', 'Artimiausią parą be kritulių'],
  [[[14, 16, fall('snow')]], 'Snow from 14:00', 'Apie 14:00 pradės snigti'],
  [[[27, 33, RAIN]], 'Rain from 03:00 tomorrow, about 7 mm', 'Rytoj apie 03:00 pradės lyti, iš viso apie 7 mm'],
  [[[5, 30, fall('snow', 0)]], 'Snow until 06:00 tomorrow', 'Iki rytojaus 06:00 snigs'],
  [[[5, 59, RAIN]], 'Rain continuing, about 48 mm'],
  [[[5, 8, fall('rain')]], 'Rain now; no more is forecast'],
  [[[10, 11, RAIN], [14, 14, RAIN]], 'Rain from 10:00, about 3 mm'],
  [[[10, 11, RAIN], [15, 15, RAIN]], 'Rain from 10:00, about 2 mm; rain again from 15:00'],
  [[[5, 9, fall('light-rain')], [18, 22, fall('heavy-snow', 3)]],
    'Light rain until 09:00; heavy snow from 18:00, about 15 mm',
    'Iki 09:00 lynos; apie 18:00 pradės smarkiai snigti, iš viso apie 15 mm'],
  [[[10, 19, RAIN], [12, 12, fall('heavy-rain', 2)]], 'Rain from 10:00, about 11 mm'],
  [[[10, 11, fall('snow')], [12, 16, fall('sleet')]], 'Snow from 10:00, turning to sleet'],
  [[[10, 16, fall('snow')], [12, 12, fall('sleet')]], 'Snow from 10:00, sleet at times'],
  [[[5, 11, fall('rain')], [12, 15, fall('snow')]],
    'Rain at first, turning to snow, ending by 15:00', 'Iš pradžių lis, vėliau snigs, apie 15:00 liausis'],
  [[[10, 10, fall('freezing-rain')], [11, 22, fall('snow', 1)]],
    'Freezing rain from 10:00; snow from 11:00, about 12 mm'],
  [[[20, 21, fall('freezing-rain', 1)]], 'Freezing rain from 20:00, about 2 mm'],
  [[[12, 14, RAIN], [15, 17, { ...fall('thunderstorms', 3), ...gust(27) }]],
    'Rain from 12:00, about 12 mm; thunder from 15:00 | Gusts from 15:00, up to 27 m/s'],
  [[[20, 20, { precip: null }]], ''],
])('%j reads "%s"', (changes, ...texts) => {
  const formats = [en, lt].slice(0, texts.length);
  expect(formats.map((format) => textOf(forecast(...changes), NOW, format))).toEqual(texts);
});

// prettier-ignore
test.each([
  [[[18, 40, air(-1)], [28, 28, air(-11)]], 'Below zero from 18:00, down to −11°', 'Nuo 18:00 šals, naktį iki −11°'],
  [[[0, 9, air(-6)], [10, 10, air(0)]], 'Thaw from 11:00', 'Apie 11:00 prasidės atlydys'],
  [[[0, 10, air(-6)], [19, 40, air(-2)]], 'Thaw from 11:00; below zero from 19:00, down to −2°'],
  [[[9, 9, air(-1)], [20, 40, air(-8)]],
    'Below zero from 09:00; thaw from 10:00; below zero from 20:00, down to −8°'],
  [[[0, 40, air(-6)], [22, 25, air(-9)]], 'Down to −9° by 22:00'],
  [[[0, 40, air(-6)], [22, 25, air(-8)]], undefined],
  [[[24, 25, air(-0.4)]], 'Down to 0° by 00:00'],
  [[[0, 10, air(0)]], 'Around 0° until 10:00'],
  [[[15, 18, gust(23)], [31, 31, gust(24)]],
    'Gusts from 15:00, up to 24 m/s', 'Nuo 15:00 pūs stiprus vėjas, gūsiai iki 24 m/s'],
  [[[0, 12, gust(16)], [20, 22, gust(21)]], 'Gusts until 12:00 and again from 20:00, up to 21 m/s'],
  [[[15, 15, gust(14.4)]], undefined],
])('a dry day with %j adds "%s"', (changes, ...texts) => {
  const formats = [en, lt].slice(0, texts.length);
  expect(formats.map((format) => textOf(forecast(...changes), NOW, format).split(' | ')[1])).toEqual(texts);
});

test('it is not dry while the station reports a fall', () => {
  expect(textOf(forecast(), NOW, en, 'snow-showers')).toBe(
    'Snow now; no more is forecast'
  );
});

test('a longer step is named by its column', () => {
  const points = stepped(
    FRIDAY + 8 * HOUR,
    [1, 4, 4],
    (_, index) => index === 3 && RAIN
  );
  expect(textOf(points)).toBe('Rain from 17:00, about 1 mm');
});

test('a forecast that runs out promises no dry day', () => {
  expect(textOf(forecast().slice(0, 25))).toBe('');
});

test('on any weather it agrees with the oracle, and no figure can part from its words', () => {
  const codes = [
    'rain',
    'heavy-snow',
    'sleet',
    'hail',
    'thunderstorms',
    'thunder',
    'freezing-rain',
    'fog',
  ];
  const values = fc.oneof(
    fc
      .tuple(fc.constantFrom(...codes), fc.constantFrom(0, 0.1, 2, null))
      .map((each) => fall(...each)),
    fc.option(fc.integer({ min: -8, max: 2 })).map(air),
    fc.option(fc.integer({ min: 13, max: 25 })).map(gust)
  );
  const change = fc
    .tuple(fc.nat(45), fc.nat(12), values)
    .map(([from, length, own]) => [from, from + length, own]);
  fc.assert(
    fc.property(fc.array(change, { maxLength: 8 }), (changes) => {
      const points = forecast(...changes);
      expect(faultsIn(textOf(points), points.slice(8, 56))).toEqual([]);
      for (const format of [en, lt])
        expect(linesOf(points, NOW, format).join()).not.toMatch(
          / (−?\d|mm|m\/s|tomorrow)|\s\s|outlook\./
        );
    }),
    { seed: 1, numRuns: 500 }
  );
});

describeShared('the outlook on real weather', () => {
  test.each(Object.keys(STATION_YEARS))(
    'is right every five hours of a year in %s',
    (town) => {
      const year = readStationYear(town);
      const wrong = [];
      for (let hour = 0; hour + 48 < year.length; hour += 5) {
        const columns = year.slice(hour, hour + 48);
        const text = textOf(columns, columns[0].time + HOUR / 6);
        const faults = faultsIn(text, columns);
        if (faults.length > 0) wrong.push({ hour, text, faults });
      }
      expect(year.length).toBeGreaterThan(8700);
      expect(wrong).toEqual([]);
    }
  );

  test.each([
    [
      'Vilnius',
      '2024-01-11T13:10+02:00',
      /Below zero from 18:00, down to −11°/,
    ],
    ['Vilnius', '2024-02-07T08:10+02:00', /^Rain .* \| Below zero .* \| Gusts/],
    [
      'Kybartai',
      '2022-12-11T06:10+02:00',
      /^(?=.*freezing rain).*snow.*about 1\d mm/i,
    ],
  ])('in %s at %s has %s', (town, time, content) => {
    expect(textOf(readStationYear(town), Date.parse(time))).toMatch(content);
  });

  test('gives the whole amount of a spell that outlasts the 24 hours', () => {
    const { points } = mapForecast(
      readShared('lhmt/captures/forecasts/klaipeda-2026-10-24.json'),
      'klaipeda'
    );
    expect(textOf(points, Date.parse('2026-10-24T19:10+03:00'))).toBe(
      'Rain from 17:00 tomorrow, about 7 mm | Gusts from 11:00 tomorrow, up to 18 m/s'
    );
  });
});
