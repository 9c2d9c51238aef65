import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import { SECOND } from '@config/durations';
import { DOUBLE_TAP } from '@config/limits';
import { useAfterFirstFrame } from '@hooks/firstFrame';
import { Row } from './layout';
import { BodyText } from './text';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress(): void;
  /** The action is no longer on offer. */
  onExpire(): void;
}

let offered: Action | undefined;

export const showToast = (text: string, action?: Action) => {
  // A plain toast takes the place of the last one, and of its action.
  if (!action) offered?.onExpire();
  offered = action;
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type: 'plain',
    text1: text,
    props: { action },
    onHide: action?.onExpire,
    visibilityTime: (action ? 8 : 4) * SECOND,
  });
};

const Bubble = styled(Row)(({ theme }) => ({
  width: '92%',
  maxWidth: 480,
  paddingHorizontal: SPACE.l,
  borderRadius: RADIUS.card,
  backgroundColor: theme.colours.title,
}));

const Message = styled(BodyText)({ flex: 1, paddingVertical: SPACE.m });

const ActionButton = ({ action, hide }: { action: Action; hide(): void }) => {
  const [done, setDone] = useState<Action>();
  // It lingers, or a double tap's second half would land on what lies under it.
  useEffect(() => {
    if (done !== action) return;
    const timer = setTimeout(hide, DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [done, action, hide]);
  const onPress = () => {
    if (done === action) return;
    setDone(action);
    action.onPress();
  };
  return (
    <Touchable onPress={onPress}>
      <BodyText $tone="onTitle" $weight="medium">
        {action.label}
      </BodyText>
    </Touchable>
  );
};

const PlainToast = ({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: Action }>) =>
  isVisible && (
    <Bubble $gap="l" testID="toast" role="alert">
      <Message $tone="onTitle" numberOfLines={4}>
        {text1}
      </Message>
      {action && <ActionButton action={action} hide={hide} />}
    </Bubble>
  );

const config: ToastConfig = { plain: (params) => <PlainToast {...params} /> };

// Clear of the tab bar, since a toast swallows presses on what lies under it.
const ABOVE_TAB_BAR = 76;

export const Toasts = () => {
  const { bottom } = useSafeAreaInsets();
  return (
    useAfterFirstFrame() && (
      <Toast
        config={config}
        position="bottom"
        bottomOffset={bottom + ABOVE_TAB_BAR}
      />
    )
  );
};
