import { useMemo, useState } from 'react';
import type { Place } from '@domain/model';
import type { Day } from '@domain/weather/days';
import { tableHours } from '@domain/weather/dayTable';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useInViewFirst } from '@hooks/firstFrame';
import { TextButton } from '../common/buttons';
import { HeadCell, TableHead } from '../common/Table';
import { TextUpTo } from '../common/TextUpTo';
import { HourRow } from './HourRow';
import { useColumns } from './useColumns';

const FIRST_ROWS = 6;

export const HourTableHead = () => {
  const { t, windUnitLabel } = useFormat();
  const columns = useColumns();
  return (
    <TextUpTo scale={1.15}>
      <TableHead testID="hour-head">
        <HeadCell grow={columns.time}>{t('measures.time')}</HeadCell>
        <HeadCell grow={columns.symbol}>{''}</HeadCell>
        <HeadCell grow={columns.temperature}>
          {`${t('measures.temperatureShort')}, °C\n${t('forecast.feelsLikeHead')}`}
        </HeadCell>
        <HeadCell grow={columns.wind}>
          {`${t('measures.wind')}, ${windUnitLabel}\n${t('forecast.gustsHead')}`}
        </HeadCell>
        <HeadCell
          grow={columns.precip}>{`${t('measures.precipShort')}\nmm`}</HeadCell>
      </TableHead>
    </TextUpTo>
  );
};

/** Today opens at the current hour, with the earlier ones folded away. */
export const HourTable = ({ day, place }: { day: Day; place: Place }) => {
  const { t } = useFormat();
  const now = useHour();
  const [unfolded, setUnfolded] = useState(false);
  const rowCount = useInViewFirst(FIRST_ROWS);
  const rows = useMemo(() => tableHours(day), [day]);
  const current = rows.filter(({ time }) => time <= now).length - 1;
  const first = unfolded ? 0 : Math.max(0, current);
  return (
    <>
      {current > 0 && (
        <TextButton
          testID="earlier-hours"
          aria-expanded={unfolded}
          label={t(unfolded ? 'forecast.hideEarlier' : 'forecast.showEarlier')}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {rows.slice(first, first + rowCount).map((row, index) => (
        <HourRow
          key={row.time}
          row={row}
          place={place}
          striped={(first + index) % 2 === 0}
          isNow={first + index === current}
        />
      ))}
    </>
  );
};
