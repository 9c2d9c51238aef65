import { View, type ViewProps } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { styled } from 'styled-components/native';
import { COVER } from './layout';

const Backdrop = styled(LinearGradient)(COVER);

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
    <Backdrop colors={colors} />
    {children}
  </View>
);
