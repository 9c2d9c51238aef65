import type { WeatherPoint } from '@domain/model';
import { useFormat } from '@hooks/store';
import { Icon } from '../common/Icon';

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
