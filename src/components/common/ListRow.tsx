import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout, Row } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  title: ReactNode;
  detail?: ReactNode;
  icon?: IconName;
  trailingIcon?: IconName;
}

export const ListRow = ({
  title,
  detail,
  icon,
  trailingIcon,
  style,
  ...props
}: Props) => {
  const rule = { borderBottomColor: useTheme().colours.hairline };
  return (
    <Touchable style={[styles.row, rule, style]} {...props}>
      {icon && <Icon name={icon} />}
      <View style={layout.fill}>
        <AppText>{title}</AppText>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={20} />}
    </Touchable>
  );
};

export const ValueRow = ({
  label,
  value,
}: {
  label: string;
  value: string;
}) => (
  <Row $wrap accessible style={styles.pair}>
    <AppText tone="secondary" style={layout.shrink}>
      {label}
    </AppText>
    <AppText weight="bold" style={layout.shrink}>
      {value}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 8,
    borderBottomWidth: 1,
  },
  pair: { justifyContent: 'space-between', rowGap: 0 },
});
