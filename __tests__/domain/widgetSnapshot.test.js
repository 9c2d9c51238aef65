import * as v from 'valibot';
import { HOUR } from '@config/durations';
import {
  widgetFace,
  widgetSnapshot,
  WidgetSnapshot,
} from '@domain/widgetSnapshot';
import { createFormatter } from '@domain/wording/formatter';
import { startOfDay } from '@utils/clock';
import { hourly, readingsAt } from './weatherPoints';

const at = (hour) => startOfDay('2027-01-06') + hour * HOUR;
const place = { name: 'Kaunas', lat: 54.9, lon: 23.9, countryCode: 'LT' };
const hours = hourly(at(0), 23, (hour) => ({
  airTemp: hour === 15 ? 6 : -0.4,
  conditionCode: 'clear',
}));
const snapshotAt = (hour, changes) =>
  widgetSnapshot(
    {
      place,
      forecast: hourly(at(20), 48, () => ({ airTemp: -3 })),
      readings: [readingsAt('kauno-ams', 4, hours)],
      ...changes,
    },
    createFormatter('en', 'ms'),
    at(hour)
  );

test('a snapshot has the observation and the whole day’s range', () => {
  expect(v.parse(WidgetSnapshot, snapshotAt(22.5))).toMatchObject({
    placeName: 'Kaunas',
    temperature: '0°',
    symbol: 'clearNight',
    range: '−3° … +6°',
    time: '22:00',
  });
});

test.each([
  [23.9, { old: false, range: '−3° … +6°', time: '22:00' }],
  [24, { old: false, range: null, time: '6 Jan 22:00' }],
  [25.1, { old: true, range: null, time: '6 Jan 22:00' }],
])('drawn at hour %d it shows %j', (hour, face) => {
  expect(widgetFace(snapshotAt(22.5), at(hour))).toEqual(face);
});

test('written next morning from a cache, it is old but has the new day’s range', () => {
  expect(widgetFace(snapshotAt(31), at(31))).toEqual({
    old: true,
    range: '−3° … −3°',
    time: '6 Jan 22:00',
  });
});

test('a forecast never stands in for a missing observation', () => {
  expect(snapshotAt(22.5, { readings: [] })).toBeNull();
});

test('abroad it is the forecast, and says so', () => {
  const abroad = { place: { ...place, countryCode: 'LV' }, readings: [] };
  expect(snapshotAt(22.5, abroad)).toMatchObject({
    temperature: '−3°',
    time: expect.stringMatching(/forecast.*22:00/i),
  });
});
