// The next 24 hours, read off the strip's own columns as it rounds them.
import { highest } from '@utils/numbers';
import type { WeatherPoint } from '../model';
import { isStrongGust, type Condition } from '../weather/conditions';
import { isWholeDay, wetFacts } from './precipitation';
import { firstTiming, stripOf } from './spells';
import { temperatureFacts } from './temperature';

/** `observed` is what the station reports now. */
export const outlookOf = (
  points: WeatherPoint[],
  now: number,
  observed: Condition | null = null
) => {
  const strip = stripOf(points, now);
  const gusts = firstTiming(strip, ({ windGust }) => isStrongGust(windGust));
  const peak = highest(strip.day.map(({ windGust }) => windGust));
  return {
    wet: wetFacts(strip, observed),
    isWhole: isWholeDay(strip),
    temperature: temperatureFacts(strip),
    gusts: gusts && { ...gusts, peak },
  };
};

export type Outlook = ReturnType<typeof outlookOf>;
