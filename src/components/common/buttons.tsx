import { styled } from 'styled-components/native';
import type { IconName } from '@assets/glyphs';
import { RADIUS, SPACE } from '@assets/theme';
import { Icon } from './Icon';
import { Disc } from './layout';
import { BodyText } from './text';
import { Touchable, type TouchableProps } from './Touchable';

interface LabelledProps extends TouchableProps {
  label: string;
}

const Pill = styled(Touchable)(({ theme }) => ({
  borderRadius: RADIUS.round,
  paddingHorizontal: SPACE.xl,
  paddingVertical: SPACE.m,
  backgroundColor: theme.colours.title,
}));

export const PillButton = ({ label, ...props }: LabelledProps) => (
  <Pill {...props}>
    <BodyText $weight="medium" $tone="onTitle" $align="center">
      {label}
    </BodyText>
  </Pill>
);

const Link = styled(Touchable)({ flexShrink: 1 });

export const TextButton = ({ label, ...props }: LabelledProps) => (
  <Link {...props}>
    <BodyText $weight="medium" $tone="accent" $align="center">
      {label}
    </BodyText>
  </Link>
);

const Square = styled(Touchable)({ alignItems: 'center' });

interface IconButtonProps extends LabelledProps {
  icon: IconName;
  round?: boolean;
}

export const IconButton = ({
  icon,
  label,
  round,
  ...props
}: IconButtonProps) => (
  <Square aria-label={label} {...props}>
    {round ? (
      <Disc $size={36} $fill="tinted">
        <Icon name={icon} size={20} />
      </Disc>
    ) : (
      <Icon name={icon} />
    )}
  </Square>
);
