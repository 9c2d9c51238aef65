import type { SymbolName } from '@assets/symbols';
import type { Sky } from '@assets/theme';
import { STRONG_GUST } from '@config/limits';
import { round } from '@utils/numbers';

interface Look {
  day: SymbolName;
  night: SymbolName;
  sky: Sky;
  /** 0 dry, 1 to 2 wet, and from `DECISIVE` on enough to set a day's symbol. */
  weight: number;
}

export const DECISIVE = 3;

const look = (
  sky: Sky,
  weight: number,
  day: SymbolName,
  night: SymbolName = day
): Look => ({ sky, weight, day, night });

const showers = look('rain', 1, 'showersDay', 'showersNight');
const snowShowers = look('snow', 1, 'snowShowersDay', 'snowShowersNight');

const LOOKS = {
  clear: look('clear', 0, 'clearDay', 'clearNight'),
  'partly-cloudy': look('clear', 0, 'fewCloudsDay', 'fewCloudsNight'),
  'variable-cloudiness': look('broken', 0, 'fewCloudsDay', 'fewCloudsNight'),
  'cloudy-with-sunny-intervals': look(
    'broken',
    0,
    'manyCloudsDay',
    'manyCloudsNight'
  ),
  cloudy: look('overcast', 0, 'overcast'),
  fog: look('overcast', 0, 'fog'),
  mist: look('overcast', 0, 'fog'),
  'light-rain': look('rain', 1, 'drizzle'),
  'light-rain-at-times': look('rain', 1, 'drizzle'),
  'rain-at-times': look('rain', 1, 'rain'),
  'rain-showers': showers,
  rain: look('rain', 2, 'rain'),
  'heavy-rain': look('rain', 3, 'heavyRain'),
  'light-sleet': look('snow', 1, 'sleet'),
  'sleet-at-times': look('snow', 1, 'sleet'),
  'sleet-showers': look('snow', 1, 'sleet'),
  sleet: look('snow', 2, 'sleet'),
  'freezing-rain': look('rain', 4, 'freezingRain'),
  hail: look('storm', 4, 'hail'),
  'light-snow': look('snow', 1, 'snow'),
  'light-snow-at-times': look('snow', 1, 'snow'),
  'snow-at-times': look('snow', 1, 'snow'),
  'snow-showers': snowShowers,
  snow: look('snow', 2, 'snow'),
  'heavy-snow': look('snow', 3, 'heavySnow'),
  snowstorm: look('snow', 4, 'heavySnow'),
  squall: look('storm', 4, 'wind'),
  thunder: look('storm', 5, 'thunder'),
  'isolated-thunderstorms': look('storm', 6, 'thunderRain'),
  thunderstorms: look('storm', 7, 'thunderRain'),
  'heavy-rain-with-thunderstorms': look('storm', 8, 'thunderRain'),
};

export type Condition = keyof typeof LOOKS;

export const CONDITIONS = Object.keys(LOOKS) as Condition[];

const BY_CODE = new Map<string | null, Condition>([
  ...CONDITIONS.map((condition) => [condition, condition] as const),
  // Codes that LHMT has retired.
  ['isolated-clouds', 'partly-cloudy'],
  ['scattered-clouds', 'cloudy-with-sunny-intervals'],
  ['overcast', 'cloudy'],
  ['moderate-rain', 'rain'],
  ['moderate-snow', 'snow'],
]);

/** Null for a missing or unknown code. */
export const conditionOf = (code: string | null) => BY_CODE.get(code) ?? null;

export const weightOf = (condition: Condition) => LOOKS[condition].weight;

export type Fall = 'rain' | 'sleet' | 'snow';
export type Hazard = 'thunder' | 'hail' | 'ice';

export const fallOf = (condition: Condition | null): Fall | null => {
  if (condition?.includes('sleet')) return 'sleet';
  if (condition?.includes('snow')) return 'snow';
  return /rain|thunderstorms|hail/.test(condition ?? '') ? 'rain' : null;
};

export const hazardOf = (condition: Condition | null): Hazard | null => {
  if (condition?.includes('thunder')) return 'thunder';
  if (condition === 'freezing-rain') return 'ice';
  return condition === 'hail' ? 'hail' : null;
};

export const isStrongGust = (ms: number | null) =>
  round(ms ?? 0) >= STRONG_GUST;

export const skyOf = (condition: Condition | null): Sky =>
  condition ? LOOKS[condition].sky : 'broken';

export const symbolOf = (condition: Condition | null, daylight: boolean) =>
  condition && LOOKS[condition][daylight ? 'day' : 'night'];
