import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

// Millimetres an hour at which the next, heavier colour begins.
const INTENSITIES = [0.3, 1, 2.5, 5, 10];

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
    <View style={styles.bar}>
      {runs.map((run, index) => (
        <View key={index} style={run} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    width: 72,
    height: 10,
    borderRadius: 2,
    overflow: 'hidden',
  },
});
