import { capitalise } from '@utils/text';
import type { Warning } from '../model';
import type { Watch } from '../warnings/areas';
import { knownPhenomenon } from '../warnings/phenomena';
import type { Formatter } from './formatter';
import { inLanguage } from './language';

export const warningTitle = (warning: Warning, { t, language }: Formatter) => {
  const known = knownPhenomenon(warning.phenomenon);
  return known
    ? t(`phenomena.${known}`)
    : inLanguage(warning.headline, language) ||
        capitalise(warning.phenomenon.replace(/-/g, ' '));
};

export const watchName = ({ place, isMyLocation }: Watch, { t }: Formatter) =>
  isMyLocation ? `${t('location.mine')} (${place.name})` : place.name;

/** Dated in full: a notification may be read the next day. */
export const warningNotice = (
  warning: Warning,
  watches: Watch[],
  format: Formatter
) => {
  const places = watches.map((watch) => watchName(watch, format)).join(', ');
  return {
    title: `${format.t(`levels.${warning.level}`)}: ${warningTitle(warning, format)}`,
    body: `${format.period(warning)}\n${places}`,
  };
};
