import { HOUR } from '@config/durations';
import { endOfDay, startOfDay } from '@utils/clock';
import { total } from '@utils/numbers';
import type { Day } from './days';
import type { Step } from './steps';

export interface TableHour {
  time: number;
  /** Null in the closing row, which only carries the last hours' rain. */
  step: Step | null;
  /** Since the row above; undefined at midnight, where the day has none yet. */
  precip: number | null | undefined;
  /** Some of those hours are unknown. */
  precipAtLeast: boolean;
}

/** A day as table rows whose precipitation adds up to the day's total. */
export const tableHours = (day: Day): TableHour[] => {
  const start = startOfDay(day.date);
  const rows = [
    ...day.steps.map((step) => ({ time: step.time, step })),
    { time: endOfDay(day.date), step: null },
  ];
  return rows
    .map((row, index) => {
      const from = ((rows[index - 1]?.time ?? start) - start) / HOUR;
      const hours = day.hourlyPrecip.slice(from, (row.time - start) / HOUR);
      return {
        ...row,
        precip: hours.length > 0 ? total(hours) : undefined,
        precipAtLeast: index > 0 && hours.includes(null),
      };
    })
    .filter(({ step, precip }) => step !== null || precip);
};
