import type { WeatherPoint } from '@domain/model';
import { useFormat } from '@hooks/store';
import { Icon } from '../common/Icon';
import type { TextOptions } from '../common/text';
import { Chip } from './Chip';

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

export const StrongGust = (props: TextOptions) => (
  <Chip testID="strong-gust" {...props} />
);
