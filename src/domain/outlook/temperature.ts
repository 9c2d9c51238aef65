import { sortBy } from '@utils/lists';
import { round } from '@utils/numbers';
import { firstTiming, type Strip, type Timing } from './spells';

interface Reading {
  time: number;
  degrees: number;
}

export interface TemperatureFact extends Timing {
  kind: 'freeze' | 'thaw' | 'colder' | 'zero';
  low?: Reading;
}

const FURTHER_DROP = 3;

const coldest = (readings: Reading[]) =>
  sortBy(readings, ({ degrees }) => degrees)[0];

/** The day in runs, frozen and not by turns. At 0° it stays as it was. */
const runsOf = (readings: Reading[]) => {
  const runs: [Reading, ...Reading[]][] = [];
  for (const reading of readings) {
    const run = runs[runs.length - 1];
    if (
      run &&
      (run[0].degrees < 0 ? reading.degrees <= 0 : reading.degrees >= 0)
    )
      run.push(reading);
    else runs.push([reading]);
  }
  return runs;
};

export const temperatureFacts = (strip: Strip) => {
  const [present, ...turns] = runsOf(
    strip.day.flatMap(({ time, airTemp }) =>
      airTemp === null ? [] : { time, degrees: round(airTemp) }
    )
  );
  const facts: TemperatureFact[] = [];
  const low = present && coldest(present);
  if (!low) return facts;

  const isFrozen = present[0].degrees < 0;
  if (isFrozen && present[0].degrees - low.degrees >= FURTHER_DROP)
    facts.push({ kind: 'colder', phase: 'from', time: low.time, low });
  const zero = firstTiming(strip, ({ airTemp }) => round(airTemp ?? 1) === 0);
  if (zero && !isFrozen && turns.length === 0)
    facts.push({ kind: 'zero', ...zero });

  // A thaw is not the last word where it freezes again.
  const told = turns.slice(0, isFrozen ? 2 : 3);
  const lowest = coldest(turns.flat());
  const frosts = told.filter(([first]) => first.degrees < 0);
  const hardest = frosts
    .filter(([first]) => lowest && first.time <= lowest.time)
    .pop();
  for (const run of told)
    facts.push({
      kind: frosts.includes(run) ? 'freeze' : 'thaw',
      phase: 'from',
      time: run[0].time,
      low: run === hardest ? lowest : undefined,
    });
  return facts;
};
