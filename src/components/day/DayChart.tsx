import { Suspense, useState } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { Day } from '@domain/weather/days';
import { spokenChart } from '@domain/wording/spoken';
import { useClock } from '@hooks/clock';
import { lazyWithChartEngine } from '@hooks/lazyWithChartEngine';
import { useFormat } from '@hooks/store';
import { clockTime, dateOf } from '@utils/clock';
import { Row } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { Caption, Footnote, type TextOptions } from '../common/text';
import {
  CHART_HEIGHT,
  CHART_MARGIN,
  chartGeometry,
  type ChartGeometry,
} from './chartGeometry';

const useChartCanvas = lazyWithChartEngine(() => import('./ChartCanvas'));

const LABEL_WIDTH = 48;

const Area = styled.View({ height: CHART_HEIGHT });
const Label = (props: TextOptions) => (
  <Footnote maxFontSizeMultiplier={1.15} numberOfLines={1} {...props} />
);
const GridLabels = styled(Row)({
  position: 'absolute',
  left: 0,
  right: 0,
  marginTop: -SPACE.s,
});
const AT_X = {
  position: 'absolute',
  width: LABEL_WIDTH,
  marginLeft: -LABEL_WIDTH / 2,
} as const;
const HOUR_LABEL = {
  ...AT_X,
  top: CHART_HEIGHT - CHART_MARGIN.bottom + SPACE.s,
};
const Marker = styled.View({
  ...AT_X,
  top: 0,
  bottom: CHART_MARGIN.bottom,
  alignItems: 'center',
});
const Rule = styled.View(({ theme }) => ({
  flex: 1,
  width: 1.5,
  backgroundColor: theme.colours.accent,
}));

const Now = ({ date, geometry }: { date: string; geometry: ChartGeometry }) => {
  const { t } = useFormat();
  const left = useClock((now) =>
    dateOf(now) === date ? Math.round(geometry.xOf(now)) : null
  );
  return (
    left !== null && (
      <Marker testID="chart-now" style={{ left }}>
        <Label $tone="accent" $weight="bold">
          {t('dates.now')}
        </Label>
        <Rule />
      </Marker>
    )
  );
};

export const DayChart = ({ day }: { day: Day }) => {
  const format = useFormat();
  const theme = useTheme();
  const ChartCanvas = useChartCanvas();
  const [width, setWidth] = useState(0);
  const geometry = chartGeometry(day, width);
  return (
    <Spoken testID="day-chart" says={spokenChart(day, format)}>
      <Row $wrap $spread>
        <Caption $tone="title">{`${format.t('measures.temperature')}, °C`}</Caption>
        <Caption $tone="water">{`${format.t('measures.precip')}, mm`}</Caption>
      </Row>
      <Area
        testID="chart-area"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <>
            <Suspense>
              <ChartCanvas geometry={geometry} width={width} theme={theme} />
            </Suspense>
            {geometry.grid.map(({ y, temperature, precip }) => (
              <GridLabels key={y} $spread style={{ top: y }}>
                <Label $tone="title">{format.temperature(temperature)}</Label>
                <Label $tone="water">
                  {format.number(precip, precip % 1 === 0 ? 0 : 1)}
                </Label>
              </GridLabels>
            ))}
            {geometry.hours.map((time) => (
              <Label
                key={time}
                $align="center"
                style={[HOUR_LABEL, { left: geometry.xOf(time) }]}>
                {clockTime(time)}
              </Label>
            ))}
            <Now date={day.date} geometry={geometry} />
          </>
        )}
      </Area>
    </Spoken>
  );
};
