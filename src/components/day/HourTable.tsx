import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import type { Place } from '@domain/model';
import { isDaylight } from '@domain/sky';
import { conditionOf } from '@domain/weather/conditions';
import { dayRows, type Day, type DayRow } from '@domain/weather/days';
import { sentence, spokenHour, spokenPrecip } from '@domain/wording/spoken';
import { useFormat } from '@hooks/runtime';
import { clockTime } from '@utils/clock';
import { Cell, CellText, HeadText, TableHead, TableRow } from '../common/Table';
import { WeatherSymbol } from '../weather/WeatherSymbol';
import { WindArrow } from '../weather/WindArrow';

const GROW = {
  time: 1.2,
  symbol: 0.8,
  temperature: 1.7,
  wind: 1.6,
  precip: 1.1,
};
const FIRST_ROWS = 5;
const END_OF_DAY = '24:00';

const HourRow = ({
  row,
  index,
  place,
}: {
  row: DayRow;
  index: number;
  place: Place;
}) => {
  const format = useFormat();
  const { time, step, precip } = row;
  const spoken = step
    ? [
        ...spokenHour(step, precip, format),
        step.observed && format.t('forecast.observed'),
      ]
    : [END_OF_DAY, spokenPrecip(precip, format)];
  return (
    <TableRow testID="hour-row" index={index} spoken={sentence(spoken)}>
      <Cell grow={GROW.time}>
        <CellText tone="secondary">
          {step ? clockTime(time) : END_OF_DAY}
          {step?.observed && '•'}
        </CellText>
      </Cell>
      <Cell grow={GROW.symbol}>
        {step && (
          <WeatherSymbol
            condition={conditionOf(step.conditionCode)}
            daylight={isDaylight(time, place)}
            size={34}
          />
        )}
      </Cell>
      <Cell grow={GROW.temperature}>
        {step && (
          <>
            <CellText weight="bold">
              {format.temperature(step.airTemp)}
            </CellText>
            {step.feelsLike !== null && (
              <CellText
                size={13}
                tone="secondary">{`(${format.temperature(step.feelsLike)})`}</CellText>
            )}
          </>
        )}
      </Cell>
      <Cell grow={GROW.wind}>
        {step && (
          <>
            <WindArrow from={step.windSpeed ? step.windDir : null} />
            <CellText>{format.windValue(step.windSpeed)}</CellText>
            {step.windGust !== null && (
              <CellText
                size={13}
                tone="secondary">{`(${format.windValue(step.windGust)})`}</CellText>
            )}
          </>
        )}
      </Cell>
      <Cell grow={GROW.precip}>
        {precip !== undefined && (
          <CellText
            tone={precip ? 'water' : 'secondary'}
            weight={precip ? 'bold' : 'regular'}>
            {format.precipValue(precip)}
          </CellText>
        )}
      </Cell>
    </TableRow>
  );
};

export const HourTable = memo(({ day, place }: { day: Day; place: Place }) => {
  const { t, windUnitLabel } = useFormat();
  // The chart fills the screen at first, so most rows can follow a frame later.
  const rowCount = useDeferredValue(Infinity, FIRST_ROWS);
  const heads = [
    [GROW.time, t('measures.time')],
    [GROW.symbol, ''],
    [GROW.temperature, `${t('measures.temperature')}\n°C`],
    [GROW.wind, `${t('measures.wind')}\n${windUnitLabel}`],
    [GROW.precip, `${t('measures.precipShort')}\nmm`],
  ] as const;
  return (
    <View>
      <TableHead>
        {heads.map(([grow, text]) => (
          <Cell key={text} grow={grow}>
            <HeadText>{text}</HeadText>
          </Cell>
        ))}
      </TableHead>
      {dayRows(day)
        .slice(0, rowCount)
        .map((row, index) => (
          <HourRow key={row.time} row={row} index={index} place={place} />
        ))}
    </View>
  );
});
