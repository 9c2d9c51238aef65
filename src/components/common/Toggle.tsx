import { Switch } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { BodyText } from './text';
import { TouchableRow } from './Touchable';

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  testID: string;
}

// The whole row is the control. `inert` keeps a browser's focus off the switch.
const Picture = styled.View.attrs({ 'aria-hidden': true, ...{ inert: true } })({
  pointerEvents: 'none',
});

export const Toggle = ({ label, on, onChange, testID }: Props) => {
  const { colours } = useTheme();
  // Browsers colour the thumb of a switch that is on by a prop of its own.
  const thumb = { thumbColor: colours.thumb, activeThumbColor: colours.thumb };
  return (
    <TouchableRow
      testID={testID}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}>
      <BodyText $weight="medium" $flex="fill">
        {label}
      </BodyText>
      <Picture>
        <Switch
          value={on}
          trackColor={{ false: colours.old, true: colours.switchOn }}
          {...thumb}
        />
      </Picture>
    </TouchableRow>
  );
};
