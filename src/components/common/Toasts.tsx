import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import { SECOND } from '@config/durations';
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

let offer: { text: string; action: Action } | undefined;

/** While an action is on offer, a plain text joins its toast and does not end it. */
export const showToast = (text: string, action?: Action) => {
  if (action) offer = { text, action };
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type: 'plain',
    text1: offer && !action ? `${offer.text}\n${text}` : text,
    props: { action: offer?.action },
    visibilityTime: (offer ? 8 : 4) * SECOND,
    onHide: () => {
      offer?.action.onExpire();
      offer = undefined;
    },
  });
};

const take = (action: Action) => {
  offer = undefined;
  Toast.hide();
  action.onPress();
  action.onExpire();
};

const Bubble = styled(Row)(({ theme }) => ({
  width: '92%',
  maxWidth: 480,
  paddingHorizontal: SPACE.l,
  borderRadius: RADIUS.card,
  backgroundColor: theme.colours.title,
}));

const MESSAGE = { flex: 1, paddingVertical: SPACE.m };

const PlainToast = ({
  text1,
  props: { action },
  isVisible,
}: ToastConfigParams<{ action?: Action }>) =>
  isVisible && (
    <Bubble $gap="l" testID="toast" role="alert">
      <BodyText style={MESSAGE} $tone="onTitle" numberOfLines={4}>
        {text1}
      </BodyText>
      {action && (
        <Touchable onPress={() => take(action)}>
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
