import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import { SECOND } from '@config/durations';
import { Row } from './layout';
import { BodyText } from './text';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  onPress(): void;
}

export const showToast = (text: string, action?: Action) => {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type: 'plain',
    text1: text,
    props: { action },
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

const PlainToast = ({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: Action }>) =>
  isVisible && (
    <Bubble $gap="l" testID="toast" role="alert">
      <Message $tone="onTitle">{text1}</Message>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}>
          <BodyText $tone="onTitle" $weight="medium">
            {action.label}
          </BodyText>
        </Touchable>
      )}
    </Bubble>
  );

const config: ToastConfig = { plain: (params) => <PlainToast {...params} /> };

// Clear of the tab bar, since a toast swallows presses on what lies under it.
const ABOVE_TAB_BAR = 76;

export const Toasts = () => (
  <Toast
    config={config}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
  />
);
