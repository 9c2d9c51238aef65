import { memo, useMemo, useState } from 'react';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { Place, WeatherPoint } from '@domain/model';
import { isStrongGust } from '@domain/weather/conditions';
import { upcomingSteps } from '@domain/weather/steps';
import { useHour } from '@hooks/clock';
import { useAppSelector, useFormat } from '@hooks/store';
import { useAfterFirstFrame } from '@hooks/firstFrame';
import { useScrollReset } from '@hooks/useScrollReset';
import { dateOf, startOfHour } from '@utils/clock';
import { Row, Stack } from '../common/layout';
import { Footnote } from '../common/text';
import { stripHeight, StripHour } from './StripHour';

const COLUMN_WIDTH = { calm: 62, gusty: 74 };
// A phone draws later hours as they are scrolled towards. A browser's search and
// screen reader read the page without scrolling, so there all are drawn.
const SCREENS_DRAWN = Platform.OS === 'web' ? Infinity : 3;

const Frame = styled(Stack)({ paddingVertical: SPACE.s });
const Key = styled(Row)({ paddingHorizontal: SPACE.m });

export const HourlyStrip = memo(
  ({ points, place }: { points: WeatherPoint[]; place: Place }) => {
    const format = useFormat();
    const { t } = format;
    const now = useHour();
    const steps = useMemo(() => upcomingSteps(points, now), [points, now]);
    const { fontScale, colours } = useTheme();
    const isGusty = steps.some(({ windGust }) => isStrongGust(windGust));
    const width = COLUMN_WIDTH[isGusty ? 'gusty' : 'calm'] * fontScale;
    const { column, ruled } = useMemo(() => {
      const plain = { width, alignItems: 'center' } as const;
      const rule = { borderLeftWidth: 1, borderLeftColor: colours.hairline };
      return { column: plain, ruled: { ...plain, ...rule } };
    }, [width, colours]);
    const inView = Math.ceil(useWindowDimensions().width / width);
    const dates = steps.map(({ time }) => dateOf(time));
    const dateAt = (index: number) => dates[index] ?? dateOf(now);
    const startsDay = (index: number) => dateAt(index) !== dateAt(index - 1);
    // The column at the left edge, whose day stays named above the strip.
    const [first, setFirst] = useState(0);
    const drawn = first + inView * (useAfterFirstFrame() ? SCREENS_DRAWN : 1);
    const wokeIn = useAppSelector((state) =>
      startOfHour(state.device.wokeAt || now)
    );
    const scroller = useScrollReset(`${place.code} ${wokeIn}`);

    if (steps.length === 0) return null;

    return (
      <Frame $gap="xs">
        <Key $spread aria-hidden>
          <Footnote testID="strip-day" $weight="bold">
            {format.dayName(dateAt(first), now, 'weekdays')}
          </Footnote>
          <Footnote $flex="shrink" $align="right">
            {t('home.stripKey', { unit: format.windUnitLabel })}
          </Footnote>
        </Key>
        <ScrollView
          ref={scroller}
          horizontal
          testID="hourly-strip"
          role="group"
          accessibilityLabel={t('home.next48')}
          tabIndex={0}
          contentContainerStyle={{
            minWidth: steps.length * width,
            minHeight: stripHeight(steps, fontScale),
          }}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setFirst(Math.round(nativeEvent.contentOffset.x / width))
          }>
          {steps.slice(0, drawn).map((step, index) => (
            <StripHour
              key={step.time}
              step={step}
              place={place}
              style={startsDay(index) ? ruled : column}
              startsDay={startsDay(index)}
            />
          ))}
        </ScrollView>
      </Frame>
    );
  }
);
