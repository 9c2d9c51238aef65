import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { RADIUS } from '@assets/theme';
import { useFormat } from '@hooks/store';

// Most waits are over by then, and a pulse would only take time from them.
const STILL_AT_FIRST = 700;

const Block = styled(Animated.View)(({ theme }) => ({
  borderRadius: RADIUS.card,
  backgroundColor: theme.colours.card,
}));

interface Props {
  height: number;
  width?: number | '100%';
}

/** A pulsing block the size of what is loading. */
export const Skeleton = ({ height, width = '100%' }: Props) => {
  const { t } = useFormat();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        useNativeDriver: Platform.OS !== 'web',
        // An interaction that never ends would stall every list.
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    let isShown = true;
    const timer = setTimeout(async () => {
      if (!(await AccessibilityInfo.isReduceMotionEnabled()) && isShown)
        pulse.start();
    }, STILL_AT_FIRST);
    return () => {
      isShown = false;
      clearTimeout(timer);
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Block
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ height, width, opacity }}
    />
  );
};
