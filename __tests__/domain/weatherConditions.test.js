import { SYMBOL_NAMES } from '@assets/symbols';
import { conditionOf, symbolOf } from '@domain/weather/conditions';
import { uvBand } from '@domain/weather/uv';
import en from '../../i18n/en.json';
import lt from '../../i18n/lt.json';

const PROVIDER_CODES = `
  clear partly-cloudy cloudy-with-sunny-intervals cloudy light-rain rain
  heavy-rain thunder isolated-thunderstorms thunderstorms
  heavy-rain-with-thunderstorms light-sleet sleet freezing-rain hail light-snow
  snow heavy-snow fog variable-cloudiness rain-showers light-rain-at-times
  rain-at-times sleet-showers sleet-at-times snow-showers light-snow-at-times
  snow-at-times snowstorm squall mist isolated-clouds scattered-clouds overcast
  moderate-rain moderate-snow`
  .trim()
  .split(/\s+/);

test.each(PROVIDER_CODES)('%s has symbols and words', (code) => {
  const condition = conditionOf(code);
  expect(SYMBOL_NAMES).toContain(symbolOf(condition, true));
  expect(SYMBOL_NAMES).toContain(symbolOf(condition, false));
  expect(symbolOf(condition, false)).not.toMatch(/Day$/);
  expect(en.conditions[condition]).toBeTruthy();
  expect(lt.conditions[condition]).toBeTruthy();
});

test.each([null, 'na', 'frogs', 'constructor'])(
  '%s is no condition',
  (code) => {
    expect(symbolOf(conditionOf(code), true)).toBeNull();
  }
);

test.each([
  ['low', 0, 2.4],
  ['moderate', 2.5, 5],
  ['high', 6, 7],
  ['veryHigh', 8, 10],
  ['extreme', 11, 15],
])('UV is %s from %d to %d', (band, from, to) => {
  expect([uvBand(from), uvBand(to)]).toEqual([band, band]);
});
