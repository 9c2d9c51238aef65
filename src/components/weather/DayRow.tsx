import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { Warning } from '@domain/warnings/timeline';
import { isStrongGust } from '@domain/weather/conditions';
import type { Day } from '@domain/weather/days';
import { spokenDay } from '@domain/wording/spoken';
import { warningLabel } from '@domain/wording/warnings';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { Row } from '../common/layout';
import { SpokenButton } from '../common/Spoken';
import { BodyText, Caption, Footnote } from '../common/text';
import { WarningBadge } from '../warnings/WarningBadge';
import { Chip } from './Chip';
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

// Each holds its widest text, such as "−22° … −12°", so that every row breaks alike.
const WIDTHS = { name: 74, range: 94, precip: 58, wind: 52 };

/** Wind goes under precipitation where that keeps a row from wrapping. */
const isStacked = (width: number) => width >= 300 && width < 375;

const Slot = styled.View<{ $of: keyof typeof WIDTHS }>(({ theme, $of }) => ({
  minWidth: WIDTHS[$of] * theme.fontScale,
  ...($of !== 'name' && { alignItems: 'flex-end' }),
  ...($of === 'range' && { flexGrow: 1, flexBasis: 0, alignItems: 'center' }),
}));
const Figures = styled(Row)<{ $stacked: boolean }>(({ $stacked }) => ({
  marginLeft: 'auto',
  ...($stacked && { flexDirection: 'column', alignItems: 'flex-end' }),
}));
const Chips = styled(Row)({ width: '100%', justifyContent: 'flex-end' });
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
    const width = useWindowDimensions().width / useTheme().fontScale;
    const isGusty = isStrongGust(day.maxGust);
    return (
      <Line
        testID={`day-${day.date}`}
        says={spokenDay(day, format, warning && warningLabel(warning, format))}
        onPress={() => navigation.navigate('Day', { date: day.date })}>
        <Slot $of="name">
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
        <Slot $of="range">
          <BodyText $weight="bold">
            <DegreeRange min={day.min} max={day.max} />
          </BodyText>
          {day.coverage !== 'whole' && (
            <Footnote>{t(`forecast.${day.coverage}`)}</Footnote>
          )}
        </Slot>
        <Figures $gap="xs" $stacked={isStacked(width)}>
          <Slot $of="precip">
            <Caption $tone={day.precip ? 'text' : 'secondary'}>
              {format.precip(day.precip, day.precipAtLeast)}
            </Caption>
            <PrecipBar hours={day.hourlyPrecip} />
          </Slot>
          <Slot $of="wind">
            <Caption>{format.wind(day.maxWind)}</Caption>
          </Slot>
        </Figures>
        {(day.icy || isGusty) && (
          <Chips $wrap $gap="xs">
            {day.icy && <Chip testID="ice">{t('forecast.ice')}</Chip>}
            {isGusty && (
              <StrongGust>
                {t('forecast.gusts', { value: format.wind(day.maxGust) })}
              </StrongGust>
            )}
          </Chips>
        )}
      </Line>
    );
  }
);
