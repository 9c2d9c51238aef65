import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';
import { RADIUS } from '@assets/theme';
import type { Storm } from '@domain/warnings/storms';
import { hoursAhead, stepsText, warningGist } from '@domain/wording/warnings';
import { useFormat } from '@hooks/store';
import { useWarningClock } from '@hooks/useWarnings';
import { Caption } from '../common/text';
import { Touchable } from '../common/Touchable';
import { LevelBand } from './LevelBand';
import { WarningLine } from './WarningLine';

// A tap between the rows counts as one on the first.
const Banner = styled(Touchable).attrs({
  role: 'group',
  accessible: false,
  tabIndex: -1,
} as const)(({ theme }) => ({
  gap: 1,
  overflow: 'hidden',
  borderRadius: RADIUS.card,
  backgroundColor: theme.colours.card,
}));

interface Props {
  storms: Storm[];
  /** The others are one quiet line each. */
  isLoud(storm: Storm): boolean;
  /** LHMT's text is that of this time, where it is still to come. */
  textAt?: number;
  /** Named where the warnings are not the place's own. */
  where?: string;
  testID: string;
}

/** A row a phenomenon, which opens its worst warning. */
export const WarningBanner = ({
  storms,
  isLoud,
  textAt = 0,
  where,
  testID,
}: Props) => {
  const format = useFormat();
  const now = useWarningClock();
  const navigation = useNavigation();
  const open = (storm?: Storm) => () =>
    navigation.navigate('Tabs', {
      screen: 'Warnings',
      params: { first: storm?.worst.id },
    });
  const row = (storm: Storm) => {
    const { worst, steps } = storm;
    const when = hoursAhead(worst, format, now);
    const course = steps.length > 1 && (
      <Caption>{stepsText(steps, format, now)}</Caption>
    );
    const gist = warningGist(worst, format, Math.max(now, textAt));
    return isLoud(storm) ? (
      <LevelBand leadsOn warning={worst} when={when}>
        {course}
        {gist ? <Caption numberOfLines={2}>{gist}</Caption> : null}
      </LevelBand>
    ) : (
      <WarningLine warning={worst} when={when} where={where}>
        {course}
      </WarningLine>
    );
  };
  return (
    storms.length > 0 && (
      <Banner testID={testID} onPress={open(storms[0])}>
        {storms.map((storm) => (
          <Touchable
            key={storm.worst.phenomenon}
            testID="banner-row"
            onPress={open(storm)}>
            {row(storm)}
          </Touchable>
        ))}
      </Banner>
    )
  );
};
