import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE, TOUCH_TARGET } from '@assets/theme';
import { DOUBLE_TAP } from '@config/limits';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Quick taps all count, as a stepper's do. */
  repeats?: boolean;
}

const TARGET: ViewStyle = {
  minHeight: TOUCH_TARGET,
  minWidth: TOUCH_TARGET,
  justifyContent: 'center',
};
const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.3 };

let lastTap = { x: NaN, y: NaN, at: 0, repeats: false };

/** A double tap's second half would act on whatever has appeared under the finger. */
const isSecondTap = (event: GestureResponderEvent, repeats = false) => {
  // The touch's own time, since the first tap may keep the thread busy.
  const {
    pageX: x,
    pageY: y,
    timestamp: at = event.timeStamp,
  } = event.nativeEvent;
  const isSameSpot =
    x > 0 && Math.hypot(x - lastTap.x, y - lastTap.y) < TOUCH_TARGET / 2;
  if (isSameSpot && at - lastTap.at < DOUBLE_TAP && !lastTap.repeats)
    return true;
  lastTap = { x, y, at, repeats };
  return false;
};

/** The one touch target: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({
  style,
  repeats,
  onPress,
  ...props
}: TouchableProps) => (
  <Pressable
    role="button"
    onPress={(event) => isSecondTap(event, repeats) || onPress?.(event)}
    style={({ pressed }) => [
      TARGET,
      style,
      props.disabled ? DISABLED : pressed && PRESSED,
    ]}
    {...props}
  />
);

export const TouchableRow = styled(Touchable)({
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.s,
});
