import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { TOUCH_TARGET } from '@assets/theme';
import { useFormat } from '@hooks/store';
import { LAST_SLOT, type Radar } from '@hooks/useRadar';
import { Fill } from '../common/layout';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

const Track = styled(Slider)({ height: TOUCH_TARGET });

interface TimeSliderProps {
  radar: Radar;
  spokenTime: string;
}

/** A plain view speaks for the slider, whose native control takes no name on iOS. */
export const TimeSlider = ({ radar, spokenTime }: TimeSliderProps) => {
  const { t } = useFormat();
  const { colours } = useTheme();
  const { index, seek } = radar;
  return (
    <Fill
      testID="radar-slider"
      accessible
      accessibilityRole="adjustable"
      aria-label={t('maps.frameTime')}
      aria-valuemin={0}
      aria-valuemax={LAST_SLOT}
      aria-valuenow={index}
      aria-valuetext={spokenTime}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        seek(actionName === 'increment' ? index + 1 : Math.max(0, index - 1))
      }>
      <View aria-hidden>
        <Track
          step={1}
          maximumValue={LAST_SLOT}
          value={index}
          onSlidingStart={() => seek(index)}
          onValueChange={(to) => to !== index && seek(to)}
          minimumTrackTintColor={colours.title}
          maximumTrackTintColor={colours.unknownCell}
          thumbTintColor={colours.title}
        />
      </View>
    </Fill>
  );
};
