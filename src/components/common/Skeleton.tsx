import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { RADIUS } from '@assets/theme';
import { useFormat } from '@hooks/store';

const Block = styled(Animated.View)<{ $height: number; $width?: number }>(
  ({ theme, $height, $width }) => ({
    height: $height,
    width: $width ?? '100%',
    borderRadius: RADIUS.card,
    backgroundColor: theme.colours.card,
  })
);

/** A pulsing block the size of what is loading. */
export const Skeleton = ({
  height,
  width,
}: {
  height: number;
  width?: number;
}) => {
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
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      if (isShown && !still) pulse.start();
    });
    return () => {
      isShown = false;
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Block
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      $height={height}
      $width={width}
      style={{ opacity }}
    />
  );
};
