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
import { ruledRow, themedStyles } from '../common/styles';
import { BodyText, Caption, Footnote } from '../common/text';
import { WarningBadge } from '../warnings/WarningBadge';
import { Chip } from './Chip';
import { DegreeRange } from './Degrees';
import { PrecipBar } from './PrecipBar';
import { SymbolInColumn } from './WeatherSymbol';
import { StrongGust } from './wind';

export const DAY_ROW_HEIGHT = 64;

// Each holds its widest text, such as "−22° … −12°", so that every row breaks alike.
const WIDTHS = { name: 74, range: 94, precip: 58, wind: 52 };
const FIGURES = { marginLeft: 'auto', gap: SPACE.xs } as const;

const useStyles = themedStyles((theme) => ({
  line: {
    ...ruledRow(theme, DAY_ROW_HEIGHT),
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  name: { minWidth: WIDTHS.name * theme.fontScale },
  range: {
    minWidth: WIDTHS.range * theme.fontScale,
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
  },
  precip: { minWidth: WIDTHS.precip * theme.fontScale, alignItems: 'flex-end' },
  wind: { minWidth: WIDTHS.wind * theme.fontScale },
  beside: { ...FIGURES, flexDirection: 'row', alignItems: 'center' },
  stacked: { ...FIGURES, alignItems: 'flex-end' },
  corner: { position: 'absolute', top: -SPACE.s, right: -SPACE.s },
}));
const Chips = styled(Row)({ width: '100%', justifyContent: 'flex-end' });

/** Wind goes under precipitation where that keeps a row from wrapping. */
const isStacked = (width: number) => width >= 300 && width < 375;

export const DayRow = memo(
  ({ day, warning }: { day: Day; warning?: Warning }) => {
    const format = useFormat();
    const { t } = format;
    const navigation = useNavigation<StackNavigation<'Weather'>>();
    const now = useHour();
    const styles = useStyles();
    const width = useWindowDimensions().width / useTheme().fontScale;
    const isGusty = isStrongGust(day.maxGust);
    return (
      <SpokenButton
        style={styles.line}
        testID={`day-${day.date}`}
        says={spokenDay(day, format, warning && warningLabel(warning, format))}
        onPress={() => navigation.navigate('Day', { date: day.date })}>
        <View style={styles.name}>
          <BodyText $weight="bold" $tone="title">
            {format.dayName(day.date, now)}
          </BodyText>
          <Footnote>{format.dayMonth(day.date, 'monthsShort')}</Footnote>
        </View>
        <View>
          <SymbolInColumn
            condition={day.condition}
            daylight={day.daytime}
            size={40}
          />
          {warning && (
            <View style={styles.corner}>
              <WarningBadge
                testID={`badge-${warning.level}`}
                level={warning.level}
                size={20}
              />
            </View>
          )}
        </View>
        <View style={styles.range}>
          <BodyText $weight="bold">
            <DegreeRange min={day.min} max={day.max} />
          </BodyText>
          {day.coverage !== 'whole' && (
            <Footnote>{t(`forecast.${day.coverage}`)}</Footnote>
          )}
        </View>
        <View style={isStacked(width) ? styles.stacked : styles.beside}>
          <View style={styles.precip}>
            <Caption $tone={day.precip ? 'text' : 'secondary'}>
              {format.precip(day.precip, day.precipAtLeast)}
            </Caption>
            <PrecipBar hours={day.hourlyPrecip} />
          </View>
          <Caption $align="right" style={styles.wind}>
            {format.wind(day.maxWind)}
          </Caption>
        </View>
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
      </SpokenButton>
    );
  }
);
