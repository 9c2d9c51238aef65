import { groupBy } from '@utils/lists';
import { COUNTIES, MUNICIPALITIES } from '../places/municipalities';
import { COUNTRY } from '../warnings/areas';
import type { Alert } from '../warnings/bulletin';
import type { Formatter } from './formatter';

const MAX_EXCEPTIONS = 3;

const PARTS_OF_COUNTY = groupBy(MUNICIPALITIES, ({ county }) => county);
const partsOf = (county: string) =>
  PARTS_OF_COUNTY.get(county)?.map(({ code }) => code) ?? [];

const allBut = (counties: typeof COUNTIES, { t, language }: Formatter) => {
  const names = counties.map(({ name, town }) =>
    language === 'lt' ? name.replace(' apskritis', '') : town
  );
  const last = names.pop();
  if (!last) return t('warnings.everywhere');
  return names.length === 0
    ? t('warnings.allButCounty', { names: last })
    : t('warnings.allButCounties', { names: names.join(', '), last });
};

/** LHMT's names, or what is left out where that is shorter. */
export const areasText = (alerts: Alert[], format: Formatter) => {
  const names = new Map(
    alerts.flatMap(({ areas }) => areas.map(({ code, name }) => [code, name]))
  );
  const isWhole = (county: string) =>
    names.has(COUNTRY) ||
    names.has(county) ||
    partsOf(county).every((code) => names.has(code));
  const left = COUNTIES.filter(({ code }) => !isWhole(code));
  if (left.length > MAX_EXCEPTIONS)
    return [...names.values()].join(', ') || format.t('warnings.noArea');

  const whole = COUNTIES.filter((county) => !left.includes(county));
  for (const code of [
    COUNTRY,
    ...whole.flatMap((each) => [each.code, ...partsOf(each.code)]),
  ])
    names.delete(code);
  return [allBut(left, format), ...names.values()].join(' + ');
};
