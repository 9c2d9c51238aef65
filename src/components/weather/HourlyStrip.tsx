import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fixed } from '@assets/theme';
import type { Place, WeatherPoint } from '@domain/model';
import { isDaylight } from '@domain/sky';
import { conditionOf } from '@domain/weather/conditions';
import { upcomingSteps, type Step } from '@domain/weather/steps';
import { sentence, spokenHour } from '@domain/wording/spoken';
import { useFormat, useText, useNow } from '@hooks/runtime';
import { clockTime, dateOf, startOfHour } from '@utils/clock';
import { AppText } from '../common/AppText';
import { Spoken } from '../common/Spoken';
import { HERO_MAX_SCALE } from './Headline';
import { WeatherSymbol } from './WeatherSymbol';

const COLUMN_WIDTH = 60;
const ink = { color: fixed.onSky, maxScale: HERO_MAX_SCALE, numberOfLines: 1 };
// Keeps a line's height where it has nothing to say.
const BLANK = '\u00a0';

interface HourProps {
  step: Step;
  place: Place;
  startsDay: boolean;
  width: number;
}

const Hour = memo(({ step, place, startsDay, width }: HourProps) => {
  const format = useFormat();
  const { t } = format;
  const { time, hours, precip } = step;
  const date = dateOf(time);
  const note = [
    startsDay && format.weekdayShort(date),
    hours > 1 && t('units.hours', { hours }),
  ];
  return (
    <Spoken
      testID="hour"
      as={sentence([
        startsDay && format.weekday(date),
        ...spokenHour(step, precip, format),
        hours > 1 && t('spoken.step', { hours }),
      ])}
      style={[styles.hour, { width }, startsDay && styles.dayStart]}>
      <AppText size={12} weight="bold" {...ink}>
        {note.filter(Boolean).join(' ') || BLANK}
      </AppText>
      <AppText size={14} {...ink}>
        {clockTime(time)}
      </AppText>
      <WeatherSymbol
        condition={conditionOf(step.conditionCode)}
        daylight={isDaylight(time, place)}
        size={38}
        ink={fixed.skySymbol}
      />
      <AppText weight="bold" {...ink}>
        {format.temperature(step.airTemp)}
      </AppText>
      <AppText size={12} {...ink}>
        {precip ? format.precip(precip) : BLANK}
      </AppText>
    </Spoken>
  );
});

export const HourlyStrip = memo(
  ({ points, place }: { points: WeatherPoint[]; place: Place }) => {
    const t = useText();
    const hour = startOfHour(useNow());
    const steps = useMemo(() => upcomingSteps(points, hour), [points, hour]);
    const width = COLUMN_WIDTH * Math.min(useTheme().fontScale, HERO_MAX_SCALE);
    const inView = Math.ceil(useWindowDimensions().width / width);
    return (
      <FlatList
        horizontal
        testID="hourly-strip"
        role="group"
        aria-label={t('home.next48')}
        tabIndex={0}
        data={steps}
        // What is in view is drawn first, and the rest in small batches after it.
        initialNumToRender={inView}
        maxToRenderPerBatch={inView}
        getItemLayout={(_, index) => ({
          length: width,
          offset: width * index,
          index,
        })}
        keyExtractor={({ time }) => String(time)}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <Hour
            step={item}
            place={place}
            width={width}
            startsDay={
              dateOf(item.time) !== dateOf(steps[index - 1]?.time ?? hour)
            }
          />
        )}
      />
    );
  }
);

const styles = StyleSheet.create({
  hour: { alignItems: 'center', marginVertical: 6 },
  dayStart: { borderLeftWidth: 1, borderLeftColor: fixed.skyRule },
});
