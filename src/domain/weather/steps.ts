import { HOUR } from '@config/durations';
import { STRIP_SPAN } from '@config/limits';
import { startOfHour } from '@utils/clock';
import { memoizeWeakly } from '@utils/lists';
import type { WeatherPoint } from '../model';

/** A point with the length of the period that ends at it. */
export interface Step extends WeatherPoint {
  hours: number;
  observed: boolean;
}

const LONGEST_STEP_HOURS = 6;

export const forecastSteps = memoizeWeakly((points: WeatherPoint[]): Step[] =>
  points.map((point, index) => {
    const previous = points[index - 1]?.time ?? point.time - HOUR;
    const next = points[index + 1]?.time ?? Infinity;
    // Steps only grow, so a gap longer than the next one is a missing row.
    const gap = Math.min(point.time - previous, next - point.time);
    const hours = Math.round(gap / HOUR);
    return {
      ...point,
      hours: Math.max(1, Math.min(hours, LONGEST_STEP_HOURS)),
      observed: false,
    };
  })
);

export const observedSteps = (points: WeatherPoint[]): Step[] =>
  points.map((point) => ({ ...point, hours: 1, observed: true }));

/** The real steps of the next 48 hours, from the current hour. */
export const upcomingSteps = (points: WeatherPoint[], now: number) => {
  const start = startOfHour(now);
  return forecastSteps(points).filter(
    ({ time }) => time >= start && time < start + STRIP_SPAN
  );
};

/** The forecast for now, if a step is near enough to stand for it. */
export const currentStep = (points: WeatherPoint[], now: number) => {
  const [next] = upcomingSteps(points, now);
  return next && next.time - now < next.hours * HOUR ? next : null;
};

export const stepStart = ({ time, hours }: Step) => time - hours * HOUR;

/** The step whose precipitation is falling now. */
export const runningStep = (points: WeatherPoint[], now: number) =>
  forecastSteps(points).find(
    (step) => stepStart(step) <= now && now < step.time
  ) ?? null;
