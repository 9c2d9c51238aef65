import { useEffect, useState, type ReactNode } from 'react';
import { Animated, BackHandler, Platform } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import { useVisible } from '@hooks/useVisible';
import { COLUMN } from './layout';

const SLOP = 8;
const PULL_TO_CLOSE = 50;

const Panel = styled(Animated.View)(({ theme: { colours } }) => ({
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
  maxHeight: '100%',
  borderTopWidth: 1,
  borderTopLeftRadius: RADIUS.card,
  borderTopRightRadius: RADIUS.card,
  borderTopColor: colours.mapBorder,
  backgroundColor: colours.bar,
}));
const Body = styled.View({ ...COLUMN, gap: SPACE.s, paddingBottom: SPACE.l });
const Handle = styled.View(({ theme }) => ({
  alignSelf: 'center',
  width: 36,
  height: 4,
  marginTop: SPACE.s,
  borderRadius: RADIUS.round,
  backgroundColor: theme.colours.unknownCell,
}));

interface Props {
  onClose(): void;
  testID: string;
  children: ReactNode;
}

/** A panel over the foot of a screen, which stays usable above it. */
export const Sheet = ({ onClose, testID, children }: Props) => {
  const visible = useVisible();
  const [translateY] = useState(() => new Animated.Value(0));
  const pull = usePanGesture({
    activeOffsetY: SLOP,
    onUpdate: ({ translationY }) =>
      translateY.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY, canceled }) =>
      !canceled && translationY > PULL_TO_CLOSE
        ? onClose()
        : translateY.setValue(0),
  });

  useEffect(() => {
    if (!visible || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [visible, onClose]);

  return (
    <Panel testID={testID} style={{ transform: [{ translateY }] }}>
      <GestureDetector gesture={pull}>
        <Body collapsable={false}>
          <Handle />
          {children}
        </Body>
      </GestureDetector>
    </Panel>
  );
};
