import { memo, useMemo, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { Place, WeatherPoint } from '@domain/model';
import { upcomingSteps } from '@domain/weather/steps';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { dateOf } from '@utils/clock';
import { Row, Stack } from '../common/layout';
import { Footnote } from '../common/text';
import { StripHour } from './StripHour';

const COLUMN_WIDTH = 62;

const Frame = styled(Stack)({ paddingVertical: SPACE.s });
const Key = styled(Row)({ paddingHorizontal: SPACE.m });

export const HourlyStrip = memo(
  ({ points, place }: { points: WeatherPoint[]; place: Place }) => {
    const format = useFormat();
    const { t } = format;
    const now = useHour();
    const steps = useMemo(() => upcomingSteps(points, now), [points, now]);
    const width = COLUMN_WIDTH * useTheme().fontScale;
    const inView = Math.ceil(useWindowDimensions().width / width);
    const dateAt = (index: number) => dateOf(steps[index]?.time ?? now);
    // The column at the left edge, whose day stays named above the strip.
    const [first, setFirst] = useState(0);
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
        <FlatList
          horizontal
          testID="hourly-strip"
          role="group"
          accessibilityLabel={t('home.next48')}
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
          onScroll={({ nativeEvent }) =>
            setFirst(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item, index }) => (
            <StripHour
              step={item}
              place={place}
              width={width}
              startsDay={dateAt(index) !== dateAt(index - 1)}
            />
          )}
        />
      </Frame>
    );
  }
);
