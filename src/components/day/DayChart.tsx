import { Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Day } from '@domain/weather/days';
import { spokenChart } from '@domain/wording/spoken';
import { useFormat } from '@hooks/runtime';
import { lazyWithChartEngine } from '@hooks/lazyWithChartEngine';
import { clockTime } from '@utils/clock';
import { Caption } from '../common/AppText';
import { Row } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { CHART_HEIGHT, CHART_MARGIN, chartGeometry } from './chartGeometry';

const useChartCanvas = lazyWithChartEngine(() => import('./ChartCanvas'));

const label = { size: 12, maxScale: 1.15, numberOfLines: 1 };

export const DayChart = ({ day }: { day: Day }) => {
  const format = useFormat();
  const theme = useTheme();
  const ChartCanvas = useChartCanvas();
  const [width, setWidth] = useState(0);
  const geometry = chartGeometry(day, width);
  return (
    <Spoken testID="day-chart" as={spokenChart(day, format)}>
      <Row $wrap style={styles.legend}>
        <Caption tone="title">{`${format.t('measures.temperature')}, °C`}</Caption>
        <Caption tone="water">{`${format.t('measures.precip')}, mm`}</Caption>
      </Row>
      <View
        testID="chart-area"
        style={styles.area}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <>
            <Suspense>
              <ChartCanvas geometry={geometry} width={width} theme={theme} />
            </Suspense>
            {geometry.grid.map(({ y, temperature, precip }) => (
              <View key={y} style={[styles.gridLabels, { top: y - 8 }]}>
                <Caption {...label} tone="title">
                  {format.temperature(temperature)}
                </Caption>
                <Caption {...label} tone="water">
                  {format.number(precip, precip % 1 === 0 ? 0 : 1)}
                </Caption>
              </View>
            ))}
            {geometry.hours.map(({ x, time }) => (
              <Caption
                key={time}
                {...label}
                align="center"
                style={[styles.hour, { left: x - 24 }]}>
                {clockTime(time)}
              </Caption>
            ))}
          </>
        )}
      </View>
    </Spoken>
  );
};

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-between', marginBottom: 4 },
  area: { height: CHART_HEIGHT },
  gridLabels: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  hour: {
    position: 'absolute',
    width: 48,
    top: CHART_HEIGHT - CHART_MARGIN.bottom + 8,
  },
});
