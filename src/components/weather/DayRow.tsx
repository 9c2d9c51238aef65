import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { Warning } from '@domain/warnings/timeline';
import { isStrongGust } from '@domain/weather/conditions';
import type { Day } from '@domain/weather/days';
import { spokenDay } from '@domain/wording/spoken';
import { warningLabel } from '@domain/wording/warnings';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { Row, Stack } from '../common/layout';
import { SpokenButton } from '../common/Spoken';
import { BodyText, Caption, Footnote } from '../common/text';
import { WarningBadge } from '../warnings/WarningBadge';
import { DegreeRange } from './Degrees';
import { PrecipBar } from './PrecipBar';
import { WeatherSymbol } from './WeatherSymbol';
import { StrongGust } from './wind';

export const DAY_ROW_HEIGHT = 64;

const Line = styled(SpokenButton)(({ theme }) => ({
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  alignContent: 'center',
  justifyContent: 'space-between',
  gap: SPACE.xs,
  minHeight: DAY_ROW_HEIGHT,
  paddingVertical: SPACE.s,
  borderBottomWidth: 1,
  borderBottomColor: theme.colours.hairline,
}));

/** A column that keeps its width from row to row, and grows with the text. */
const Slot = styled.View<{ $centred?: boolean }>(({ theme, $centred }) => ({
  minWidth: 80 * theme.fontScale,
  flexGrow: $centred ? 1 : 0,
  alignItems: $centred ? 'center' : 'flex-start',
}));
const Figures = styled(Stack)(({ theme }) => ({
  minWidth: 56 * theme.fontScale,
  alignItems: 'flex-end',
}));
const AtEnd = styled(Row)({ marginLeft: 'auto' });
const Corner = styled.View({
  position: 'absolute',
  top: -SPACE.s,
  right: -SPACE.s,
});

export const DayRow = memo(
  ({ day, warning }: { day: Day; warning?: Warning }) => {
    const format = useFormat();
    const { t } = format;
    const navigation = useNavigation<StackNavigation<'Weather'>>();
    const now = useHour();
    return (
      <Line
        testID={`day-${day.date}`}
        says={spokenDay(day, format, warning && warningLabel(warning, format))}
        onPress={() => navigation.navigate('Day', { date: day.date })}>
        <Slot>
          <BodyText $weight="bold" $tone="title">
            {format.dayName(day.date, now)}
          </BodyText>
          <Footnote>{format.dayMonth(day.date, 'monthsShort')}</Footnote>
        </Slot>
        <View>
          <WeatherSymbol
            condition={day.condition}
            daylight={day.daytime}
            size={40}
          />
          {warning && (
            <Corner>
              <WarningBadge
                testID={`badge-${warning.level}`}
                level={warning.level}
                size={20}
              />
            </Corner>
          )}
        </View>
        <Slot $centred>
          <BodyText $weight="bold">
            <DegreeRange min={day.min} max={day.max} />
          </BodyText>
          {day.coverage !== 'whole' && (
            <Footnote>{t(`forecast.${day.coverage}`)}</Footnote>
          )}
        </Slot>
        <AtEnd $gap="xs">
          <Figures $gap="xs">
            <Caption $tone={day.precip ? 'text' : 'secondary'}>
              {format.precip(day.precip, day.precipAtLeast)}
            </Caption>
            <PrecipBar hours={day.hourlyPrecip} />
          </Figures>
          <Figures $gap="none">
            <Caption>{format.wind(day.maxWind)}</Caption>
            {isStrongGust(day.maxGust) && (
              <StrongGust>
                {t('forecast.gusts', { value: format.windValue(day.maxGust) })}
              </StrongGust>
            )}
          </Figures>
        </AtEnd>
      </Line>
    );
  }
);
