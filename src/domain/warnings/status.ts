import { BANNER_LOOKAHEAD } from '@config/limits';
import { sortBy } from '@utils/lists';
import { LEVELS, type Level, type Period, type Warning } from '../model';
import { isSeaWarningFor, watchesUnder, type Watch } from './areas';

export const statusOf = ({ startsAt, endsAt }: Period, now: number) => {
  if (now < startsAt) return 'upcoming';
  return now < endsAt ? 'active' : 'expired';
};

export const severityOf = (level: Level) => LEVELS.indexOf(level);

/** Active and upcoming warnings: worst first, then soonest. */
export const inForce = (warnings: Warning[], now: number) =>
  sortBy(
    sortBy(
      warnings.filter((warning) => statusOf(warning, now) !== 'expired'),
      ({ startsAt }) => startsAt
    ),
    ({ level }) => -severityOf(level)
  );

export const warningsFor = (
  warnings: Warning[],
  watches: Watch[],
  now: number
) =>
  inForce(warnings, now).filter(
    (warning) => watchesUnder(warning, watches).length > 0
  );

export const bannerWarnings = (
  warnings: Warning[],
  watch: Watch,
  now: number
) =>
  warningsFor(warnings, [watch], now).filter(
    ({ startsAt }) => startsAt - now <= BANNER_LOOKAHEAD
  );

export const warningSections = (
  warnings: Warning[],
  watches: Watch[],
  now: number
) => {
  const sections: Record<'mine' | 'sea' | 'elsewhere', Warning[]> = {
    mine: [],
    sea: [],
    elsewhere: [],
  };
  for (const warning of inForce(warnings, now)) {
    if (watchesUnder(warning, watches).length > 0) sections.mine.push(warning);
    else if (isSeaWarningFor(warning, watches)) sections.sea.push(warning);
    else sections.elsewhere.push(warning);
  }
  return sections;
};
