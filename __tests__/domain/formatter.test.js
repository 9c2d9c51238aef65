import { DAY, HOUR } from '@config/durations';
import { createFormatter } from '@domain/wording/formatter';

const en = createFormatter('en', 'ms');
const lt = createFormatter('lt', 'ms');
const kmh = createFormatter('lt', 'kmh');
/** 00:30 on Thursday in Vilnius, and still Wednesday in UTC. */
const NOW = Date.parse('2027-01-06T22:30:00Z');

test.each([
  [-0.4, 0, '0°', '0°'],
  [-0.04, 1, '0.0°', '0,0°'],
  [-0.5, 0, '−1°', '−1°'],
  [2.5, 0, '3°', '3°'],
  [-12.35, 1, '−12.4°', '−12,4°'],
])('%d degrees to %d decimals', (value, digits, english, lithuanian) => {
  expect(en.temperature(value, digits)).toBe(english);
  expect(lt.temperature(value, digits)).toBe(lithuanian);
});

test.each(['number', 'temperature', 'wind', 'precip', 'percent', 'pressure'])(
  'a missing %s is a dash, and a zero is not',
  (kind) => {
    expect([en[kind](null), en[kind](undefined)]).toEqual(['–', '–']);
    expect(en[kind](0)).toMatch(/^0/);
  }
);

test('wind follows the unit, in whole km/h', () => {
  expect([en.wind(5), lt.wind(3.46, 1)]).toEqual(['5 m/s', '3,5 m/s']);
  expect([kmh.wind(5), kmh.wind(3.46, 1)]).toEqual(['18 km/h', '12 km/h']);
  expect(kmh.windValue(5)).toBe('18');
  expect(kmh.spokenWind(5)).toBe('18 kilometrų per valandą');
});

test('a trace of rain is not shown as none', () => {
  expect([0, 0.03, 0.05, 7.4].map((mm) => lt.precip(mm))).toEqual([
    '0 mm',
    '<0,1 mm',
    '0,1 mm',
    '7,4 mm',
  ]);
});

test.each([
  [-0.4, 0, '0 laipsnių', '0 degrees'],
  [1, 0, '1 laipsnis', '1 degree'],
  [-2, 0, 'minus 2 laipsniai', 'minus 2 degrees'],
  [11, 0, '11 laipsnių', '11 degrees'],
  [21, 0, '21 laipsnis', '21 degrees'],
  [1.5, 1, '1,5 laipsnio', '1.5 degrees'],
  [1, 1, '1 laipsnis', '1 degree'],
])('%d degrees to %d decimals is spoken', (value, digits, ...words) => {
  expect([lt, en].map((f) => f.spokenTemperature(value, digits))).toEqual(
    words
  );
});

test('an age is in hours, then in days', () => {
  expect(
    [4.9 * HOUR, 2 * DAY, 10 * DAY, 21 * DAY].map((age) =>
      lt.age(NOW - age, NOW)
    )
  ).toEqual([
    'prieš 4 val.',
    'prieš 2 dienas',
    'prieš 10 dienų',
    'prieš 21 dieną',
  ]);
});

test('days are Vilnius days', () => {
  expect(
    ['2027-01-07', '2027-01-08', '2027-01-09'].map((d) =>
      lt.dayName(d, NOW, 'weekdays')
    )
  ).toEqual(['Šiandien', 'Rytoj', 'Šeštadienis']);
  expect(lt.longDate('2027-01-07')).toBe('Sausio 7 d., ketvirtadienis');
  expect(en.longDate('2027-01-07')).toBe('Thursday, 7 January');
});

test('a time has its day unless that is today', () => {
  expect([0, HOUR, 3 * DAY].map((age) => en.moment(NOW - age, NOW))).toEqual([
    '00:30',
    'yesterday 23:30',
    '4 Jan 00:30',
  ]);
});

test('a period names its second day only where it has one', () => {
  const lasting = (span) =>
    en.period({ startsAt: NOW, endsAt: NOW + span }, NOW);
  expect(lasting(HOUR)).toBe('today 00:30–01:30');
  expect(lasting(DAY)).toBe('today 00:30 – tomorrow 00:30');
  expect(lasting(23.5 * HOUR)).toBe('today 00:30–24:00');
  expect(lasting(3 * DAY)).toBe('today 00:30 – Sunday 00:30');
  expect(lasting(7 * DAY)).toBe('today 00:30 – 14 Jan 00:30');
  expect(lt.start(NOW + 2 * DAY, NOW)).toBe('šeštadienio 00:30');
});
