import type { ViewProps } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

/** Top to bottom. The one place that knows the gradient library. */
export const Gradient = (props: ViewProps & { colors: string[] }) => (
  <LinearGradient {...props} />
);
