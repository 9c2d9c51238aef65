import { DATE_NAMES } from '@i18n/index';
import { dateParts } from '@utils/clock';
import type { Formatter } from './formatter';

export const monthOfYear = (date: string, { t, language }: Formatter) => {
  const { year, month } = dateParts(date);
  return t('dates.monthOfYear', {
    month: DATE_NAMES[language].monthsAlone[month - 1] ?? '',
    year,
  });
};
