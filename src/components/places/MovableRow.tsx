import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { useFormat } from '@hooks/store';
import { COVER } from '../common/layout';
import { BodyText } from '../common/text';
import type { Grip } from './useRowGestures';

const Bin = styled.View(({ theme }) => ({
  ...COVER,
  alignItems: 'flex-end',
  justifyContent: 'center',
  paddingRight: SPACE.xl,
  backgroundColor: theme.colours.red,
}));

const DeleteAction = () => (
  <Bin aria-hidden>
    <BodyText $weight="medium" $tone="onRed" maxFontSizeMultiplier={1.4}>
      {useFormat().t('places.delete')}
    </BodyText>
  </Bin>
);

const Face = styled(Animated.View)<{ $held?: Grip['kind'] }>(
  ({ theme: { colours }, $held }) => ({
    backgroundColor: $held === 'drag' ? colours.selected : colours.page,
  })
);
const ON_TOP = { zIndex: 1 };

interface Props {
  /** How this row is held, if it is. */
  held: Grip['kind'] | undefined;
  offset: Animated.Value;
  /** How far it makes way for a dragged row. */
  shift: number;
  onHeight(height: number): void;
  children: ReactNode;
}

/** The red is drawn only under a swipe, so it cannot show between rows. */
export const MovableRow = ({
  held,
  offset,
  shift,
  onHeight,
  children,
}: Props) => {
  const transform = [
    { translateX: held === 'swipe' ? offset : 0 },
    { translateY: held === 'drag' ? offset : shift },
  ];
  return (
    <View
      testID={held && `held-${held}`}
      style={held && ON_TOP}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      {held === 'swipe' && <DeleteAction />}
      <Face $held={held} style={{ transform }}>
        {children}
      </Face>
    </View>
  );
};
