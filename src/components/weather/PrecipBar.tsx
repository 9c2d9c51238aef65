import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { RADIUS } from '@assets/theme';

// Millimetres an hour at which the next, heavier colour begins.
const INTENSITIES = [0.3, 1, 2.5, 5, 10];

const Bar = styled.View({
  flexDirection: 'row',
  width: 52,
  height: 8,
  borderRadius: RADIUS.field,
  overflow: 'hidden',
});

/** A day's hours as cells, coloured by how hard it rains and grey where unknown. */
export const PrecipBar = ({ hours }: { hours: (number | null)[] }) => {
  const { colours, rain } = useTheme();
  const colourOf = (mm: number | null) => {
    if (mm === null) return colours.unknownCell;
    return mm === 0
      ? colours.dryCell
      : rain[INTENSITIES.filter((from) => mm >= from).length];
  };
  const runs: { backgroundColor: string | undefined; flex: number }[] = [];
  for (const backgroundColor of hours.map(colourOf)) {
    const last = runs[runs.length - 1];
    if (last && last.backgroundColor === backgroundColor) last.flex++;
    else runs.push({ backgroundColor, flex: 1 });
  }
  return (
    <Bar>
      {runs.map((run, index) => (
        <View key={index} style={run} />
      ))}
    </Bar>
  );
};
