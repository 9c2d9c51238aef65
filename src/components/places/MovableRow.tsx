import { useEffect, useState, type ReactNode } from 'react';
import type { Animated } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { useFormat } from '@hooks/store';
import { BodyText } from '../common/text';
import type { Grip } from './useRowGestures';

const Bin = styled.View(({ theme }) => ({
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: '100%',
  overflow: 'hidden',
  justifyContent: 'center',
  backgroundColor: theme.colours.red,
}));
// Out of the flow, so that the narrow gap at a swipe's start does not wrap it.
const Word = styled(BodyText)({
  position: 'absolute',
  left: SPACE.l,
  width: 160,
});

/** It fills the gap that a swipe opens, so no red can show between rows. */
const DeleteAction = ({ width }: { width: number }) => (
  <Bin aria-hidden style={{ width }}>
    <Word $weight="medium" $tone="onRed" maxFontSizeMultiplier={1.4}>
      {useFormat().t('places.delete')}
    </Word>
  </Bin>
);

const Face = styled.View<{ $lifted: boolean }>(
  ({ theme, $lifted }) =>
    $lifted && { zIndex: 1, backgroundColor: theme.colours.selected }
);

interface Props {
  /** How this row is held, if it is. */
  held: Grip['kind'] | undefined;
  offset: Animated.Value;
  /** How far it makes way for a dragged row. */
  shift: number;
  onHeight(height: number): void;
  children: ReactNode;
}

export const MovableRow = ({
  held,
  offset,
  shift,
  onHeight,
  children,
}: Props) => {
  // Only a held row follows the finger: an animated view each made the list slow to open.
  const [moved, setMoved] = useState(0);
  useEffect(() => {
    if (!held) return;
    const listener = offset.addListener(({ value }) => setMoved(value));
    return () => {
      offset.removeListener(listener);
      setMoved(0);
    };
  }, [held, offset]);
  const move =
    held === 'swipe'
      ? { translateX: moved }
      : { translateY: held ? moved : shift };
  return (
    <Face
      testID={held && `held-${held}`}
      $lifted={held === 'drag'}
      style={held || shift ? { transform: [move] } : undefined}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      {children}
      {held === 'swipe' && <DeleteAction width={-moved} />}
    </Face>
  );
};
