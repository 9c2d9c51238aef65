import { styled } from 'styled-components/native';
import type { IconName } from '@assets/glyphs';
import type { Level } from '@domain/model';
import { knownPhenomenon, type Phenomenon } from '@domain/warnings/phenomena';
import { Icon } from '../common/Icon';
import { Disc } from '../common/layout';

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

export const LevelDisc = styled(Disc)(({ theme }) => ({
  borderWidth: 1,
  borderColor: theme.colours.onBright,
}));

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
    <LevelDisc testID={testID} $fill={level} $size={size}>
      <Icon
        name={known ? ICON_OF[known] : 'warning'}
        size={size * 0.58}
        tone={inkOn(level)}
      />
    </LevelDisc>
  );
};
