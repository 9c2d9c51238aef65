import { useMemo } from 'react';
import { View } from 'react-native';
import { SPACE, type Colour } from '@assets/theme';
import { earlierDates, recordsOf } from '@domain/weather/climate';
import { sentence, spokenPrecip } from '@domain/wording/spoken';
import { useFormat } from '@hooks/store';
import { useResources } from '@hooks/useResource';
import { isPresent } from '@utils/lists';
import { BodyText, Caption } from '../common/text';
import { CHIP } from '../weather/Chip';
import { Card } from '../common/layout';
import { ValueRow } from '../common/ListRow';
import { CardStatus } from '../common/CardStatus';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { Cell, HeadCell, Table, TableHead, TableRow } from '../common/Table';

const yearOf = (date: string) => date.slice(0, 4);

const AS_RECORD = {
  testID: 'record',
  $tone: 'onBright',
  $weight: 'bold',
  style: { ...CHIP, paddingVertical: SPACE.hair },
} as const;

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
  const years = useResources('climateDay', wanted);
  const { resources, loading, failure } = years;
  const days = resources.map(({ value }) => value).filter(isPresent);
  const yearsWhere = (test: (year: (typeof resources)[number]) => unknown) =>
    wanted
      .filter((_, index) => resources[index] && test(resources[index]))
      .map(({ date }) => yearOf(date))
      .join(', ');
  // A year that has not loaded may hold the record.
  const isWhole = resources.every(({ value }) => value !== undefined);
  const { highest, lowest } = recordsOf(isWhole ? days : []);
  const failed = yearsWhere((year) => year.failure);
  const gaps = yearsWhere(({ value }) => value === null);

  const record = (field: 'tMax' | 'tMin', value: number | null) => {
    const held = days
      .filter((day) => day[field] === value)
      .map(({ date }) => yearOf(date));
    return `${format.temperature(value, 1)} (${held.join(', ')})`;
  };
  const extreme = (value: number, isRecord: boolean, fill: Colour) => (
    <Cell>
      <BodyText {...(isRecord && { ...AS_RECORD, $fill: fill })}>
        {format.temperature(value, 1)}
      </BodyText>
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
      {failure && (
        <CardStatus
          of={years}
          subject={t('onThisDay.notLoaded', { years: failed })}
        />
      )}
      {days.length > 0 && (
        <>
          {highest !== null && (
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
          )}
          <View>
            <Table>
              <TableHead>
                {heads.map((text) => (
                  <HeadCell key={text}>{text}</HeadCell>
                ))}
              </TableHead>
              {days.map(({ date, tMax, tMin, precip, windMean }, index) => (
                <TableRow
                  key={date}
                  testID={`year-${yearOf(date)}`}
                  $striped={index % 2 === 0}
                  says={sentence([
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
                    <BodyText $weight="bold" $tone="title">
                      {yearOf(date)}
                    </BodyText>
                  </Cell>
                  {extreme(tMax, tMax === highest, 'recordHigh')}
                  {extreme(tMin, tMin === lowest, 'recordLow')}
                  <Cell>
                    <BodyText>{format.number(precip, 1)}</BodyText>
                  </Cell>
                  <Cell>
                    <BodyText>{format.windValue(windMean, 1)}</BodyText>
                  </Cell>
                </TableRow>
              ))}
            </Table>
          </View>
        </>
      )}
      {loading && <Skeleton height={48} />}
      {!loading && !failure && days.length === 0 && (
        <Notice text={t('common.noData')} />
      )}
      {gaps !== '' && <Notice text={t('onThisDay.gaps', { years: gaps })} />}
      <Caption>{t('onThisDay.note')}</Caption>
    </>
  );
};
