import { memo } from 'react';
import { styled } from 'styled-components/native';
import { TEXT } from '@assets/theme';
import type { Place } from '@domain/model';
import { isDaylight } from '@domain/sky';
import { conditionOf, isStrongGust } from '@domain/weather/conditions';
import type { Step } from '@domain/weather/steps';
import { sentence, spokenHour, spokenPrecip } from '@domain/wording/spoken';
import { useFormat } from '@hooks/store';
import { clockTime, dateOf, repeatedHour } from '@utils/clock';
import { Row } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { BodyText, Footnote } from '../common/text';
import { Degrees } from './Degrees';
import { WeatherSymbol } from './WeatherSymbol';
import { StrongGust, WindArrow } from './wind';

const HourColumn = styled(Spoken)<{ $width: number; $ruled: boolean }>(
  ({ theme, $width, $ruled }) => ({
    width: $width,
    alignItems: 'center',
    ...($ruled && {
      borderLeftWidth: 1,
      borderLeftColor: theme.colours.hairline,
    }),
  })
);

const SYMBOL_SIZE = 36;

/** The tallest column's, so that the strip does not grow as later ones are drawn. */
export const stripHeight = (steps: Step[], fontScale: number) => {
  const { body, footnote } = TEXT;
  const footnotes = Math.max(
    ...steps.map(
      ({ precip, hours }) => 2 + Number(precip !== 0) + Number(hours > 1)
    )
  );
  const text = body.lineHeight + footnotes * footnote.lineHeight;
  return SYMBOL_SIZE + text * fontScale;
};

interface Props {
  step: Step;
  place: Place;
  startsDay: boolean;
  width: number;
}

export const StripHour = memo(({ step, place, startsDay, width }: Props) => {
  const format = useFormat();
  const { t } = format;
  const { time, hours, precip, windGust } = step;
  const season = repeatedHour(time);
  const note = [
    season && t(`dates.${season}Short`),
    hours > 1 && t('units.hours', { hours }),
  ].filter(Boolean);
  return (
    <HourColumn
      testID="hour"
      $width={width}
      $ruled={startsDay}
      says={sentence([
        startsDay && format.weekday(dateOf(time)),
        ...spokenHour(step, format),
        spokenPrecip(precip, format),
        hours > 1 && t('spoken.step', { hours }),
      ])}>
      <Footnote $weight={startsDay ? 'bold' : 'regular'}>
        {startsDay
          ? `${format.weekday(dateOf(time), 'weekdaysShort')}\u00a0${clockTime(time)}`
          : clockTime(time)}
      </Footnote>
      <WeatherSymbol
        condition={conditionOf(step.conditionCode)}
        daylight={isDaylight(time, place)}
        size={SYMBOL_SIZE}
      />
      <BodyText $weight="bold">
        <Degrees value={step.airTemp} />
      </BodyText>
      <Row $gap="hair">
        <WindArrow of={step} />
        <Footnote>{format.windValue(step.windSpeed)}</Footnote>
        {isStrongGust(windGust) && (
          <StrongGust>{`(${format.windValue(windGust)})`}</StrongGust>
        )}
      </Row>
      {precip !== 0 && (
        <Footnote $weight="medium" $align="center">
          {format.precip(precip)}
        </Footnote>
      )}
      {note.length > 0 && (
        <Footnote $align="center">{note.join(', ')}</Footnote>
      )}
    </HourColumn>
  );
});
