import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { useFormat } from '@hooks/store';
import { BodyText } from '../common/text';
import type { RowMotion } from './rowMotions';
import type { Grip } from './useRowGestures';

// It fills the gap that a swipe opens, so no red can show between rows.
const Bin = styled(Animated.View)(({ theme }) => ({
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: '100%',
  overflow: 'hidden',
  justifyContent: 'center',
  backgroundColor: theme.colours.red,
}));
// Out of the flow, so that the narrow gap at a swipe's start does not wrap it.
const WORD = { position: 'absolute', left: SPACE.l, width: 160 } as const;

interface Props {
  /** How this row is held, if it is. */
  held: Grip['kind'] | undefined;
  motion: RowMotion;
  children: ReactNode;
}

export const MovableRow = ({ held, motion, children }: Props) => {
  const { t } = useFormat();
  const lifted = { zIndex: 1, backgroundColor: useTheme().colours.selected };
  const transform = motion.offset.getTranslateTransform();
  return (
    <Animated.View
      testID={held && `held-${held}`}
      style={[{ transform }, held === 'drag' && lifted]}
      onLayout={({ nativeEvent }) =>
        (motion.height = nativeEvent.layout.height)
      }>
      {children}
      {held === 'swipe' && (
        <Bin
          aria-hidden
          style={{ width: Animated.multiply(motion.offset.x, -1) }}>
          <BodyText
            style={WORD}
            $weight="medium"
            $tone="onRed"
            maxFontSizeMultiplier={1.4}>
            {t('places.delete')}
          </BodyText>
        </Bin>
      )}
    </Animated.View>
  );
};
