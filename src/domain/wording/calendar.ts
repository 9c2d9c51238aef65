import { LISTS } from '@i18n/index';
import { dateParts } from '@utils/clock';
import type { Formatter } from './formatter';

export const monthOfYear = (date: string, { t, language }: Formatter) => {
  const { year, month } = dateParts(date);
  return t('dates.monthOfYear', {
    month: LISTS[language].monthsAlone[month - 1] ?? '',
    year,
  });
};
