import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SPACE, TEXT } from '@assets/theme';
import type { Place } from '@domain/model';
import { isDaylight } from '@domain/sky';
import { conditionOf, isStrongGust } from '@domain/weather/conditions';
import type { Step } from '@domain/weather/steps';
import { sentence, spokenHour, spokenPrecip } from '@domain/wording/spoken';
import { useFormat } from '@hooks/store';
import { clockTime, dateOf, repeatedHour } from '@utils/clock';
import { Spoken } from '../common/Spoken';
import { BodyText, Footnote } from '../common/text';
import { isFrost } from './Degrees';
import { SymbolInColumn } from './WeatherSymbol';
import { StrongGust, WindArrow } from './wind';

// Every column changes with each place, so they are plain views.
const WIND: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.hair,
};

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
  style: ViewStyle;
}

export const StripHour = memo(({ step, place, startsDay, style }: Props) => {
  const format = useFormat();
  const { t } = format;
  const { time, hours, precip, windGust } = step;
  const season = repeatedHour(time);
  const note = [
    season && t(`dates.${season}Short`),
    hours > 1 && t('units.hours', { hours }),
  ].filter(Boolean);
  return (
    <Spoken
      testID="hour"
      style={style}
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
      <SymbolInColumn
        condition={conditionOf(step.conditionCode)}
        daylight={isDaylight(time, place)}
        size={SYMBOL_SIZE}
      />
      <BodyText $weight="bold" $tone={isFrost(step.airTemp) ? 'water' : 'text'}>
        {format.temperature(step.airTemp)}
      </BodyText>
      <View style={WIND}>
        <WindArrow of={step} />
        <Footnote>{format.windValue(step.windSpeed)}</Footnote>
        {isStrongGust(windGust) && (
          <StrongGust>{`(${format.windValue(windGust)})`}</StrongGust>
        )}
      </View>
      {precip !== 0 && (
        <Footnote $weight="medium" $align="center">
          {format.precip(precip)}
        </Footnote>
      )}
      {note.length > 0 && (
        <Footnote $align="center">{note.join(', ')}</Footnote>
      )}
    </Spoken>
  );
});
