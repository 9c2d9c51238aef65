import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useTheme } from 'styled-components/native';
import { SECOND } from '@config/durations';
import { AppText } from './AppText';
import { TextButton } from './buttons';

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

const PlainToast = ({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: Action }>) => {
  const { colours } = useTheme();
  if (!isVisible) return null;
  return (
    <View
      testID="toast"
      role="alert"
      style={[styles.toast, { backgroundColor: colours.title }]}>
      <AppText tone="onTitle" style={styles.text}>
        {text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color={colours.onTitle}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
};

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

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: 16,
    borderRadius: 8,
  },
  text: { flex: 1, paddingVertical: 12 },
});
