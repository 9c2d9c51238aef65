import { memo } from 'react';
import type { Place } from '@domain/model';
import { isDaylight } from '@domain/sky';
import { conditionOf, isStrongGust } from '@domain/weather/conditions';
import type { TableHour } from '@domain/weather/dayTable';
import type { Step } from '@domain/weather/steps';
import { sentence, spokenHour, spokenPrecip } from '@domain/wording/spoken';
import { useFormat } from '@hooks/store';
import { clockTime, repeatedHour } from '@utils/clock';
import { Stack } from '../common/layout';
import { Cell, TableRow } from '../common/Table';
import { BodyText, Caption, Footnote } from '../common/text';
import { Degrees } from '../weather/Degrees';
import { WeatherSymbol } from '../weather/WeatherSymbol';
import { StrongGust, WindArrow } from '../weather/wind';
import { useColumns } from './useColumns';

interface Props {
  row: TableHour;
  place: Place;
  striped: boolean;
  isNow: boolean;
}

const StepCells = ({ step, place, isNow }: Props & { step: Step }) => {
  const format = useFormat();
  const { time, feelsLike, windGust } = step;
  const columns = useColumns();
  const season = repeatedHour(time);
  const Gust = isStrongGust(windGust) ? StrongGust : Footnote;
  return (
    <>
      <Cell $grow={columns.time}>
        <Stack $gap="none" $centred>
          <Caption
            $tone={isNow ? 'accent' : 'secondary'}
            $weight={isNow ? 'bold' : 'regular'}>
            {clockTime(time)}
            {step.observed && '•'}
          </Caption>
          {season && <Footnote>{format.t(`dates.${season}Short`)}</Footnote>}
          {isNow && <Footnote $tone="accent">{format.t('dates.now')}</Footnote>}
        </Stack>
      </Cell>
      <Cell $grow={columns.symbol}>
        <WeatherSymbol
          condition={conditionOf(step.conditionCode)}
          daylight={isDaylight(time, place)}
          size={34}
        />
      </Cell>
      <Cell $grow={columns.temperature}>
        <BodyText $weight="bold">
          <Degrees value={step.airTemp} />
        </BodyText>
        {feelsLike !== null && (
          <Footnote>{`(${format.temperature(feelsLike)})`}</Footnote>
        )}
      </Cell>
      <Cell $grow={columns.wind}>
        <WindArrow of={step} />
        <BodyText>{format.windValue(step.windSpeed)}</BodyText>
        {windGust !== null && <Gust>{`(${format.windValue(windGust)})`}</Gust>}
      </Cell>
    </>
  );
};

export const HourRow = memo((props: Props) => {
  const { row, striped, isNow } = props;
  const format = useFormat();
  const { t } = format;
  const columns = useColumns();
  const { step, precip, precipAtLeast } = row;
  return (
    <TableRow
      testID="hour-row"
      $striped={striped}
      $outline={isNow ? 'accent' : undefined}
      says={sentence([
        isNow && t('dates.now'),
        ...(step ? spokenHour(step, format) : [t('forecast.untilMidnight')]),
        spokenPrecip(precip, format, precipAtLeast),
        step?.observed && t('forecast.observed'),
      ])}>
      {step ? (
        <StepCells step={step} {...props} />
      ) : (
        <Cell $grow={columns.closing}>
          <Caption $flex="fill" $align="right">
            {t('forecast.untilMidnight')}
          </Caption>
        </Cell>
      )}
      <Cell $grow={columns.precip}>
        {precip !== undefined && (
          <BodyText
            $tone={precip ? 'water' : 'secondary'}
            $weight={precip ? 'bold' : 'regular'}>
            {format.precipValue(precip, precipAtLeast)}
          </BodyText>
        )}
      </Cell>
    </TableRow>
  );
});
