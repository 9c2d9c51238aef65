import { Canvas, Circle, Line, Path, Rect } from '@shopify/react-native-skia';
import type { Theme } from '@assets/theme';
import {
  CHART_HEIGHT,
  CHART_MARGIN,
  type ChartGeometry,
} from './chartGeometry';

interface Props {
  geometry: ChartGeometry;
  width: number;
  theme: Theme;
}

const ChartCanvas = ({
  geometry: { grid, bars, line },
  width,
  theme,
}: Props) => {
  const { colours } = theme;
  const path = line
    .map((point, index) =>
      point ? `${line[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''
    )
    .join('');
  return (
    <Canvas style={{ width, height: CHART_HEIGHT }}>
      {grid.map(({ y, temperature }) => (
        <Line
          key={y}
          p1={{ x: CHART_MARGIN.left, y }}
          p2={{ x: width - CHART_MARGIN.right, y }}
          color={temperature === 0 ? colours.secondary : colours.grid}
          strokeWidth={temperature === 0 ? 1.5 : 1}
        />
      ))}
      {bars.map((bar) => (
        <Rect key={bar.x} {...bar} color={colours.chartBar} />
      ))}
      {path !== '' && (
        <Path
          path={path}
          style="stroke"
          strokeWidth={2.5}
          strokeJoin="round"
          color={colours.title}
        />
      )}
      {line.map(
        (point) =>
          point && (
            <Circle key={point.x} c={point} r={2.5} color={colours.title} />
          )
      )}
    </Canvas>
  );
};

export default ChartCanvas;
