import { styled } from 'styled-components/native';
import type { IconName } from '@assets/glyphs';
import { RADIUS } from '@assets/theme';
import type { Level } from '@domain/model';
import { knownPhenomenon, type Phenomenon } from '@domain/warnings/phenomena';
import { Icon } from '../common/Icon';
import { CENTRED } from '../common/layout';

const ICON_OF: Record<Phenomenon, IconName> = {
  wind: 'wind',
  squall: 'wind',
  thunderstorm: 'thunder',
  rain: 'rain',
  hail: 'hail',
  snow: 'snow',
  snowstorm: 'snow',
  freezingRain: 'snowflake',
  fog: 'fog',
  heat: 'heat',
  cold: 'cold',
  frost: 'snowflake',
  fire: 'fire',
  flood: 'water',
};

export const inkOn = (level: Level) => (level === 'red' ? 'onRed' : 'onBright');

export const LevelDisc = styled.View<{ $level: Level; $size: number }>(
  ({ theme, $level, $size }) => ({
    ...CENTRED,
    minWidth: $size,
    minHeight: $size,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.colours.onBright,
    backgroundColor: theme.colours[$level],
  })
);

interface Props {
  level: Level;
  phenomenon?: string;
  size?: number;
  testID?: string;
}

export const WarningBadge = ({
  level,
  phenomenon = '',
  size = 36,
  testID,
}: Props) => {
  const known = knownPhenomenon(phenomenon);
  return (
    <LevelDisc testID={testID} $level={level} $size={size}>
      <Icon
        name={known ? ICON_OF[known] : 'warning'}
        size={size * 0.58}
        tone={inkOn(level)}
      />
    </LevelDisc>
  );
};
