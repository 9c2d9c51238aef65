import { View, type ViewProps, type ViewStyle } from 'react-native';

const LinearGradient = ({
  colors,
  style,
  ...props
}: ViewProps & { colors: string[] }) => {
  const fill = {
    backgroundImage: `linear-gradient(${colors.join()})`,
  } as ViewStyle;
  return <View style={[style, fill]} {...props} />;
};

export default LinearGradient;
