import { useEffect, useState } from 'react';
import {
  Animated,
  Platform,
  StyleSheet,
  type DimensionValue,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { fixed } from '@assets/theme';
import { useText } from '@hooks/runtime';

interface Props {
  height: number;
  width?: DimensionValue;
  onSky?: boolean;
}

/** A pulsing block the size of what is loading. */
export const Skeleton = ({ height, width = '100%', onSky }: Props) => {
  const t = useText();
  const { colours } = useTheme();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    if (!still) pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  const backgroundColor = onSky ? fixed.skyShade : colours.card;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.block, { height, width, opacity, backgroundColor }]}
    />
  );
};

const styles = StyleSheet.create({ block: { borderRadius: 10 } });
