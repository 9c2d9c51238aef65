import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { RADIUS } from '@assets/theme';
import { themedStyles } from '../common/styles';

// Millimetres an hour at which the next, heavier colour begins.
const INTENSITIES = [0.3, 1, 2.5, 5, 10];
const WIDTH = 52;

/** Hours of one colour. Dry ones are the bar itself, and need no view. */
type Run = { backgroundColor: string; left: number; width: number };

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    width: WIDTH,
    height: 8,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
    backgroundColor: colours.dryCell,
  },
  run: { position: 'absolute', height: '100%' },
}));

/** A day's hours as cells, coloured by how hard it rains and grey where unknown. */
export const PrecipBar = ({ hours }: { hours: (number | null)[] }) => {
  const theme = useTheme();
  const styles = useStyles();
  const colourOf = (mm: number | null) => {
    if (mm === null) return theme.colours.unknownCell;
    return (
      mm > 0 && theme.rain[INTENSITIES.filter((from) => mm >= from).length]
    );
  };
  const cell = WIDTH / hours.length;
  const runs: Run[] = [];
  hours.map(colourOf).forEach((backgroundColor, hour, colours) => {
    const last = runs[runs.length - 1];
    if (!backgroundColor) return;
    if (last && backgroundColor === colours[hour - 1]) last.width += cell;
    else runs.push({ backgroundColor, left: hour * cell, width: cell });
  });
  return (
    <View testID="precip-bar" style={styles.bar}>
      {runs.map((run, index) => (
        <View key={index} style={[styles.run, run]} />
      ))}
    </View>
  );
};
