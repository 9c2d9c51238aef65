import { clockTime, dateOf } from '@utils/clock';
import { sortBy } from '@utils/lists';
import type { Storm } from '../warnings/news';
import type { ListedWarning } from '../warnings/sections';
import type { Formatter } from './formatter';
import { userPlaceName } from './places';
import { warningGist, warningLabel } from './warnings';

// By weekday, since a notification may be read the next day.
const lastingHours = (
  warning: ListedWarning,
  format: Formatter,
  now: number
) => {
  const { t, lastingDay } = format;
  const at = (time: number, style?: 'weekdaysOf') =>
    `${lastingDay(dateOf(time), now, style)} ${clockTime(time)}`;
  if (warning.noEnd)
    return [!warning.noStart && at(warning.startsAt), t('warnings.noEnd')]
      .filter(Boolean)
      .join(', ');
  return warning.noStart
    ? t('warnings.until', { time: at(warning.endsAt, 'weekdaysOf') })
    : format.period(warning, now, lastingDay);
};

/** A line for each set of places with its own hours, then what LHMT says. */
export const stormText = (
  { worst, warnings }: Storm,
  format: Formatter,
  now: number
) => {
  const levelOf = ({ level }: ListedWarning) => format.t(`levels.${level}`);
  const isMixed = warnings.some(({ level }) => level !== worst.level);
  const lines = sortBy(warnings, ({ startsAt }) => startsAt).map((warning) => {
    const places = warning.userPlaces.map((userPlace) =>
      userPlaceName(userPlace, format)
    );
    const level = isMixed ? ` (${levelOf(warning).toLowerCase()})` : '';
    return `${places.join(', ')}: ${lastingHours(warning, format, now)}${level}`;
  });
  return {
    title: warningLabel(worst, format),
    body: [...lines, warningGist(worst, format, now)]
      .filter(Boolean)
      .join('\n'),
  };
};
