import { StyleSheet, View, type ViewProps } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

/**
 * Top to bottom. The one place that knows the gradient library, whose view on
 * iOS mounts children late and leaves its padding uncoloured.
 */
export const Gradient = ({
  colors,
  children,
  ...props
}: ViewProps & { colors: string[] }) => (
  <View {...props}>
    <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />
    {children}
  </View>
);
