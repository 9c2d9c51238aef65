import { HOUR } from '@config/durations';
import { RECORD_YEARS } from '@config/limits';
import { dateParts, endOfDay, makeDate, startOfDay } from '@utils/clock';
import { isPresent, range } from '@utils/lists';
import { highest, lowest, mean, round, total } from '@utils/numbers';
import type { ClimateDay, WeatherPoint } from '../model';

const REQUIRED_SHARE_OF_HOURS = 0.9;

/** Today's date in each earlier year that has it, latest first. */
export const earlierDates = (today: string) => {
  const { year, month, day } = dateParts(today);
  return range(RECORD_YEARS)
    .map((back) => makeDate(year - back - 1, month, day))
    .filter((date) => dateParts(date).month === month);
};

/** A Vilnius day from hourly readings, or null where too many are missing. */
export const climateDay = (
  date: string,
  points: WeatherPoint[]
): ClimateDay | null => {
  const [start, end] = [startOfDay(date), endOfDay(date)];
  const enough = (values: (number | null)[]) =>
    values.filter(isPresent).length >=
    (REQUIRED_SHARE_OF_HOURS * (end - start)) / HOUR
      ? values
      : [];
  const hours = points.filter(({ time }) => time >= start && time < end);
  // Rain is reported at the end of its hour, so midnight's is yesterday's.
  const rainHours = points.filter(({ time }) => time > start && time <= end);

  const temperatures = enough(hours.map((point) => point.airTemp));
  const tMax = highest(temperatures);
  const tMin = lowest(temperatures);
  const precip = total(enough(rainHours.map((point) => point.precip)));
  const windMean = mean(enough(hours.map((point) => point.windSpeed)));
  return tMax === null || tMin === null || precip === null || windMean === null
    ? null
    : { date, tMax, tMin, precip: round(precip, 1), windMean };
};

export const recordsOf = (days: ClimateDay[]) => ({
  highest: highest(days.map((day) => day.tMax)),
  lowest: lowest(days.map((day) => day.tMin)),
});
