import { useRef } from 'react';
import { type AccessibilityActionEvent } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { styled } from 'styled-components/native';
import type { Place } from '@domain/model';
import { sentence } from '@domain/wording/spoken';
import { useFormat } from '@hooks/store';
import { BodyText } from '../common/text';
import { IconButton } from '../common/buttons';
import { CENTRED, Hairline, Row } from '../common/layout';
import { ListRow } from '../common/ListRow';

export interface PlaceActions {
  open(): void;
  delete(): void;
  moveUp?: () => void;
  moveDown?: () => void;
}

interface Props {
  place: Place;
  detail: string;
  current: boolean;
  editing: boolean;
  actions: PlaceActions;
}

const EDITS = [
  { name: 'moveUp', icon: 'up' },
  { name: 'moveDown', icon: 'down' },
  { name: 'delete', icon: 'delete' },
] as const;

const DELETE_WIDTH = 120;
// A touch that has moved further than this was a swipe or a drag, not a tap.
const TAP_SLOP = 12;

const Opaque = styled(Row)(({ theme }) => ({
  justifyContent: 'flex-end',
  backgroundColor: theme.colours.page,
}));
const Main = styled(ListRow)({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 150,
  borderBottomWidth: 0,
});
const DeleteAction = styled.View(({ theme }) => ({
  ...CENTRED,
  width: DELETE_WIDTH,
  backgroundColor: theme.colours.red,
}));

export const SavedPlaceRow = ({
  place,
  detail,
  current,
  editing,
  actions,
}: Props) => {
  const { t } = useFormat();
  const touchStart = useRef<{ pageX: number; pageY: number } | null>(null);

  const onAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const edit = EDITS.find(({ name }) => name === nativeEvent.actionName);
    if (edit) actions[edit.name]?.();
  };
  const renderDelete = () => (
    <DeleteAction aria-hidden>
      <BodyText $weight="medium" $tone="onRed" maxFontSizeMultiplier={1.4}>
        {t('places.delete')}
      </BodyText>
    </DeleteAction>
  );

  return (
    <Swipeable
      renderRightActions={renderDelete}
      rightThreshold={DELETE_WIDTH * 0.7}
      onSwipeableOpen={actions.delete}>
      <Opaque $gap="none" $wrap>
        <Main
          testID={`place-${place.code}`}
          aria-label={sentence([
            place.name,
            detail,
            current && t('places.current'),
          ])}
          accessibilityActions={EDITS.filter(({ name }) => actions[name]).map(
            ({ name }) => ({
              name,
              label: t(`places.${name}`),
            })
          )}
          onAccessibilityAction={onAccessibilityAction}
          icon={editing ? undefined : 'drag'}
          title={place.name}
          detail={detail}
          trailingIcon={current && !editing ? 'check' : undefined}
          onPressIn={({ nativeEvent: { pageX, pageY } }) => {
            touchStart.current = { pageX, pageY };
          }}
          onPress={({ nativeEvent: { pageX, pageY } }) => {
            const from = touchStart.current;
            touchStart.current = null;
            const moved =
              from &&
              Math.hypot(pageX - from.pageX, pageY - from.pageY) > TAP_SLOP;
            if (!moved) actions.open();
          }}
        />
        {editing && (
          <Row $gap="none">
            {EDITS.map(({ name, icon }) => (
              <IconButton
                key={name}
                testID={`${name}-${place.code}`}
                icon={icon}
                label={`${t(`places.${name}`)}: ${place.name}`}
                disabled={!actions[name]}
                onPress={actions[name]}
              />
            ))}
          </Row>
        )}
      </Opaque>
      <Hairline />
    </Swipeable>
  );
};
