import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import type { IconName } from '@assets/glyphs';
import { SPACE } from '@assets/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { ruledRow, themedStyles } from './styles';
import { BodyText, Caption } from './text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  /** Drawn at the row's end. */
  children?: ReactNode;
  title: ReactNode;
  detail?: ReactNode;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** The height of a row with a detail, at the usual text size. */
export const TWO_LINE_ROW = 56;

const useStyles = themedStyles((theme) => ({
  ruled: { ...ruledRow(theme, 52), columnGap: SPACE.m },
  // With large text, what is at the row's end goes below, rather than break a word.
  words: { flex: 1, minWidth: 100 * theme.fontScale },
}));

export const ListRow = ({
  title,
  detail,
  icon,
  trailingIcon,
  children,
  style,
  ...props
}: Props) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.ruled, style]} {...props}>
      {icon && <Icon name={icon} />}
      <View style={styles.words}>
        <BodyText>{title}</BodyText>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {children}
      {trailingIcon && <Icon name={trailingIcon} size={20} />}
    </Touchable>
  );
};

const Pair = styled(Row)({ rowGap: 0 });

export const ValueRow = ({
  label,
  value,
}: {
  label: string;
  value: string;
}) => (
  <Pair $wrap $spread accessible>
    <BodyText $tone="secondary" $flex="shrink">
      {label}
    </BodyText>
    <BodyText $weight="bold" $flex="shrink">
      {value}
    </BodyText>
  </Pair>
);
