import { DAY, MINUTE } from '@config/durations';
import { isDaylight, moonAt, sunTimes } from '@domain/sky';
import { addDays, clockTime } from '@utils/clock';
import { range } from '@utils/lists';
import { describeShared, readShared } from '../support/shared';

const VILNIUS = { lat: 54.6872, lon: 25.2797 };

test('the sun rises and sets on the day asked for', () => {
  const { sunrise, sunset } = sunTimes('2026-01-01', VILNIUS);
  expect([clockTime(sunrise), clockTime(sunset)]).toEqual(['08:41', '16:03']);
});

test('daylight is from sunrise to sunset, all year', () => {
  for (const day of range(365)) {
    const { sunrise, sunset } = sunTimes(addDays('2027-01-01', day), VILNIUS);
    expect(
      [
        sunrise - MINUTE,
        sunrise + MINUTE,
        sunset - MINUTE,
        sunset + MINUTE,
      ].map((time) => isDaylight(time, VILNIUS))
    ).toEqual([false, true, true, false]);
  }
});

test('the moon goes through its eight phases', () => {
  const eclipse = Date.parse('2026-08-12T17:37:00Z');
  const moons = range(9).map((n) => moonAt(eclipse + (n * 29.53 * DAY) / 8));
  expect(moons.map(({ phase }) => phase)).toEqual([
    'new',
    'waxingCrescent',
    'firstQuarter',
    'waxingGibbous',
    'full',
    'waningGibbous',
    'lastQuarter',
    'waningCrescent',
    'new',
  ]);
  expect([moons[0].illumination, moons[4].illumination]).toEqual([0, 100]);
});

test('the moon is right before its epoch too', () => {
  expect(moonAt(Date.parse('1999-12-22T17:31:00Z')).phase).toBe('full');
});

describeShared('the almanac', () => {
  const { places, sun, moonPhases } = readShared('reference/sky.json');

  test('agrees on sunrise and sunset within a minute', () => {
    const errors = sun.flatMap(({ place, date, sunriseUtc, sunsetUtc }) => {
      const { sunrise, sunset } = sunTimes(date, places[place]);
      return [sunrise - Date.parse(sunriseUtc), sunset - Date.parse(sunsetUtc)];
    });
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(MINUTE);
  });

  test('agrees on every principal phase', () => {
    expect(moonPhases.map(({ utc }) => moonAt(Date.parse(utc)).phase)).toEqual(
      moonPhases.map(({ phase }) => phase.replace('_q', 'Q'))
    );
  });
});
