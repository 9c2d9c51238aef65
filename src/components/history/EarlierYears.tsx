import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixed } from '@assets/theme';
import { earlierDates, recordsOf } from '@domain/weather/climate';
import { sentence, spokenPrecip } from '@domain/wording/spoken';
import { useFormat } from '@hooks/runtime';
import { useResources } from '@hooks/useResource';
import { isPresent } from '@utils/lists';
import { Caption } from '../common/AppText';
import { Card } from '../common/layout';
import { ValueRow } from '../common/ListRow';
import { FailureNotice, Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { Cell, CellText, HeadText, TableHead, TableRow } from '../common/Table';

const yearOf = (date: string) => date.slice(0, 4);

export const EarlierYears = ({
  station,
  today,
}: {
  station: string;
  today: string;
}) => {
  const format = useFormat();
  const { t } = format;
  const wanted = useMemo(
    () => earlierDates(today).map((date) => ({ station, date })),
    [station, today]
  );
  const { resources, retryFailed } = useResources('climateDay', wanted);
  const days = resources.map(({ value }) => value).filter(isPresent);
  const failed = resources.find(({ failure }) => failure);
  const loading = resources.some(
    ({ value, failure }) => value === undefined && !failure
  );
  const { highest, lowest } = recordsOf(days);

  const record = (field: 'tMax' | 'tMin', value: number | null) => {
    const years = days
      .filter((day) => day[field] === value)
      .map(({ date }) => yearOf(date));
    return `${format.temperature(value, 1)} (${years.join(', ')})`;
  };
  const extreme = (
    value: number,
    isRecord: boolean,
    backgroundColor: string
  ) => (
    <Cell>
      <CellText
        testID={isRecord ? 'record' : undefined}
        weight={isRecord ? 'bold' : 'regular'}
        color={isRecord ? fixed.onSoftLevel : undefined}
        style={isRecord && [styles.record, { backgroundColor }]}>
        {format.temperature(value, 1)}
      </CellText>
    </Cell>
  );
  const heads = [
    t('onThisDay.year'),
    t('onThisDay.max'),
    t('onThisDay.min'),
    `${t('measures.precipShort')}\nmm`,
    `${t('measures.wind')}\n${format.windUnitLabel}`,
  ];

  return (
    <>
      {failed && <FailureNotice of={{ ...failed, refresh: retryFailed }} />}
      {days.length > 0 && (
        <>
          <Card $fill="tinted">
            <ValueRow
              label={t('onThisDay.highest')}
              value={record('tMax', highest)}
            />
            <ValueRow
              label={t('onThisDay.lowest')}
              value={record('tMin', lowest)}
            />
          </Card>
          <View>
            <TableHead>
              {heads.map((text) => (
                <Cell key={text}>
                  <HeadText>{text}</HeadText>
                </Cell>
              ))}
            </TableHead>
            {days.map(({ date, tMax, tMin, precip, windMean }, index) => (
              <TableRow
                key={date}
                testID={`year-${yearOf(date)}`}
                index={index}
                spoken={sentence([
                  yearOf(date),
                  t('spoken.range', {
                    min: format.spokenTemperature(tMin, 1),
                    max: format.spokenTemperature(tMax, 1),
                  }),
                  (tMax === highest || tMin === lowest) &&
                    t('onThisDay.record'),
                  spokenPrecip(precip, format),
                  t('spoken.wind', { speed: format.spokenWind(windMean) }),
                ])}>
                <Cell>
                  <CellText weight="bold" tone="title">
                    {yearOf(date)}
                  </CellText>
                </Cell>
                {extreme(tMax, tMax === highest, fixed.recordHigh)}
                {extreme(tMin, tMin === lowest, fixed.recordLow)}
                <Cell>
                  <CellText>{format.number(precip, 1)}</CellText>
                </Cell>
                <Cell>
                  <CellText>{format.wind(windMean, 1).split(' ')[0]}</CellText>
                </Cell>
              </TableRow>
            ))}
          </View>
        </>
      )}
      {loading && <Skeleton height={48} />}
      {!loading && !failed && days.length === 0 && (
        <Notice text={t('common.noData')} />
      )}
      <Caption>{t('onThisDay.note')}</Caption>
    </>
  );
};

const styles = StyleSheet.create({
  record: {
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
  },
});
