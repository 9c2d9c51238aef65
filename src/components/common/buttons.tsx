import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fixed } from '@assets/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface LabelledProps extends TouchableProps {
  label: string;
}

export const PillButton = ({ label, ...props }: LabelledProps) => {
  const fill = { backgroundColor: useTheme().colours.title };
  return (
    <Touchable style={[styles.pill, fill]} {...props}>
      <AppText weight="medium" tone="onTitle" align="center">
        {label}
      </AppText>
    </Touchable>
  );
};

export const TextButton = ({
  label,
  color,
  ...props
}: LabelledProps & { color?: string }) => (
  <Touchable {...props}>
    <AppText weight="medium" tone="accent" color={color} align="center">
      {label}
    </AppText>
  </Touchable>
);

interface IconButtonProps extends LabelledProps {
  icon: IconName;
  onSky?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onSky,
  ...props
}: IconButtonProps) => (
  <Touchable aria-label={label} style={layout.centred} {...props}>
    <View style={onSky && [styles.disc, layout.centred]}>
      <Icon
        name={icon}
        color={onSky ? fixed.onSky : undefined}
        size={onSky ? 20 : 22}
      />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  pill: { borderRadius: 25, paddingHorizontal: 24, paddingVertical: 12 },
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    backgroundColor: fixed.skyShade,
  },
});
