import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import type { WeatherPoint } from '@domain/model';
import { useFormat } from '@hooks/store';
import { Icon } from '../common/Icon';
import { Footnote } from '../common/text';

/** Points the way the wind blows; LHMT gives where it comes from. */
export const WindArrow = ({ of }: { of: WeatherPoint | undefined }) => {
  const from = useFormat().windDirection(of);
  return (
    from !== null && (
      <Icon
        testID="wind-arrow"
        name="up"
        size={14}
        style={{ transform: [{ rotate: `${from + 180}deg` }] }}
      />
    )
  );
};

export const StrongGust = styled(Footnote).attrs({
  testID: 'strong-gust',
  $tone: 'onBright',
  $weight: 'bold',
} as const)(({ theme }) => ({
  overflow: 'hidden',
  paddingHorizontal: SPACE.hair,
  borderRadius: RADIUS.field,
  backgroundColor: theme.colours.gust,
}));
