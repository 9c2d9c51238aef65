import { HOUR } from '@config/durations';
import type { Day } from '@domain/weather/days';
import { hourOf, startOfDay } from '@utils/clock';
import { range } from '@utils/lists';
import { highest } from '@utils/numbers';

export const CHART_HEIGHT = 170;
export const CHART_MARGIN = { left: 36, right: 32, top: 18, bottom: 24 };

const GRID_STEPS = 4;
const DEGREES_PER_STEP = [1, 2, 3, 5, 10, 20];
const MM_PER_STEP = [0.5, 1, 2, 5, 10, 25];
const HOURS_PER_LABEL = 6;

/** Where a day's line, bars, grid and labels go in a chart of this width. */
export const chartGeometry = (day: Day, width: number) => {
  const { left, right, top, bottom } = CHART_MARGIN;
  const start = startOfDay(day.date);
  const hourWidth = (width - left - right) / day.hourlyPrecip.length;
  const floor = CHART_HEIGHT - bottom;
  const stepHeight = (floor - top) / GRID_STEPS;

  const [min, max] = [day.min ?? 0, day.max ?? 0];
  const baseFor = (step: number) => Math.floor(min / step) * step;
  const degrees =
    DEGREES_PER_STEP.find((step) => baseFor(step) + step * GRID_STEPS >= max) ??
    20;
  const wettest = highest(day.hourlyPrecip) ?? 0;
  const mm =
    MM_PER_STEP.find((step) => step * GRID_STEPS >= wettest) ??
    wettest / GRID_STEPS;

  const xOf = (time: number) => left + ((time - start) / HOUR) * hourWidth;

  return {
    xOf,
    grid: range(GRID_STEPS + 1).map((step) => ({
      y: floor - step * stepHeight,
      temperature: baseFor(degrees) + step * degrees,
      precip: step * mm,
    })),
    hours: range(day.hourlyPrecip.length)
      .map((index) => start + index * HOUR)
      .filter((time) => hourOf(time) % HOURS_PER_LABEL === 0),
    bars: day.hourlyPrecip.flatMap((amount, index) => {
      const height = Math.max(2, ((amount ?? 0) / mm) * stepHeight);
      const x = left + index * hourWidth + 1;
      return amount
        ? [{ x, y: floor - height, width: hourWidth - 2, height }]
        : [];
    }),
    /** Null is a missing temperature, where the line breaks. */
    line: day.steps.map(({ time, airTemp }) =>
      airTemp === null
        ? null
        : {
            x: xOf(time),
            y: floor - ((airTemp - baseFor(degrees)) / degrees) * stepHeight,
          }
    ),
  };
};

export type ChartGeometry = ReturnType<typeof chartGeometry>;
