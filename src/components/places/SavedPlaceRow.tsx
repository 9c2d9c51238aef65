import { useRef } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'styled-components/native';
import { fixed } from '@assets/theme';
import type { Place } from '@domain/model';
import { sentence } from '@domain/wording/spoken';
import { useText } from '@hooks/runtime';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/buttons';
import { Hairline, layout, Row } from '../common/layout';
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

export const SavedPlaceRow = ({
  place,
  detail,
  current,
  editing,
  actions,
}: Props) => {
  const t = useText();
  const opaque = { backgroundColor: useTheme().colours.page };
  const touchStart = useRef<{ pageX: number; pageY: number } | null>(null);

  const onAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const edit = EDITS.find(({ name }) => name === nativeEvent.actionName);
    if (edit) actions[edit.name]?.();
  };
  const renderDelete = () => (
    <View aria-hidden style={[styles.delete, layout.centred]}>
      <AppText weight="medium" color={fixed.onLevel.red} maxScale={1.4}>
        {t('places.delete')}
      </AppText>
    </View>
  );

  return (
    <Swipeable
      renderRightActions={renderDelete}
      rightThreshold={DELETE_WIDTH * 0.7}
      onSwipeableOpen={actions.delete}>
      <Row $gap={0} $wrap style={[opaque, styles.row]}>
        <ListRow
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
          style={styles.main}
        />
        {editing && (
          <Row $gap={0}>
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
      </Row>
      <Hairline />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 150, borderBottomWidth: 0 },
  delete: { width: DELETE_WIDTH, backgroundColor: fixed.level.red },
});
