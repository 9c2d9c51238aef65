import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { AppText } from './AppText';
import { Row } from './layout';
import { Touchable } from './Touchable';

interface Props<T> {
  /** Each chip's test id is this, a dash and its value. */
  id: string;
  values: readonly T[];
  chosen: T;
  labelOf(value: NoInfer<T>): string;
  onChoose(value: NoInfer<T>): void;
}

export const Chips = <T extends string>({
  id,
  values,
  chosen,
  labelOf,
  onChoose,
}: Props<T>) => {
  const { colours } = useTheme();
  const on = { borderColor: colours.title, backgroundColor: colours.selected };
  const off = { borderColor: colours.hairline };
  return (
    <Row $wrap role="radiogroup">
      {values.map((value) => (
        <Touchable
          key={value}
          testID={`${id}-${value}`}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.chip, value === chosen ? on : off]}>
          <AppText
            weight={value === chosen ? 'bold' : 'regular'}
            tone={value === chosen ? 'title' : 'secondary'}
            align="center">
            {labelOf(value)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: { borderRadius: 22, borderWidth: 1.5, paddingHorizontal: 14 },
});
