import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE, TOUCH_TARGET } from '@assets/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.6 };

const Dimming = ({ style, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && PRESSED]}
    {...props}
  />
);

/** The one touch target: large enough for a thumb, and dimmed while pressed. */
export const Touchable = styled(Dimming)`
  min-height: ${TOUCH_TARGET}px;
  min-width: ${TOUCH_TARGET}px;
  justify-content: center;
  ${({ disabled }) => disabled && 'opacity: 0.3;'}
`;

export const TouchableRow = styled(Touchable)({
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.s,
});
