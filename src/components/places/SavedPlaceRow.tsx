import { memo } from 'react';
import { styled } from 'styled-components/native';
import { ICON_SIZE, SPACE } from '@assets/theme';
import type { UserPlace } from '@domain/places/userPlace';
import { placeName } from '@domain/wording/places';
import { useFormat } from '@hooks/store';
import { IconButton } from '../common/buttons';
import { Row } from '../common/layout';
import { ListRow } from '../common/ListRow';
import { PlaceGlance, useGlance } from './PlaceGlance';

export type PlaceAction = 'open' | 'delete' | 'moveUp' | 'moveDown';

interface Props {
  userPlace: UserPlace;
  detail: string;
  editing: boolean;
  first: boolean;
  last: boolean;
  onAction(action: PlaceAction, code: string): void;
}

const EDITS = [
  { name: 'moveUp', icon: 'up' },
  { name: 'moveDown', icon: 'down' },
  { name: 'delete', icon: 'delete' },
] as const;

const Editor = styled(Row)(({ theme }) => ({
  justifyContent: 'flex-end',
  borderBottomWidth: 1,
  borderBottomColor: theme.colours.hairline,
}));
const BesideButtons = styled(ListRow)(({ theme }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 120 * theme.fontScale,
  borderBottomWidth: 0,
}));

// In line with the row that has the check mark.
const UNDER_CHECK = { paddingLeft: ICON_SIZE + SPACE.m };

export const SavedPlaceRow = memo(
  ({ userPlace, detail, editing, first, last, onAction }: Props) => {
    const format = useFormat();
    const { t } = format;
    const { code } = userPlace.place;
    const title = placeName(userPlace.place, format);
    const glance = useGlance(userPlace);
    const { current } = glance;
    const isBarred = { moveUp: first, moveDown: last, delete: false };
    const edits = EDITS.filter(({ name }) => !isBarred[name]);
    const Line = editing ? BesideButtons : ListRow;

    const line = (
      <Line
        testID={`place-${code}`}
        aria-current={current}
        aria-label={glance.labelWith([title, detail])}
        accessibilityActions={edits.map(({ name }) => ({
          name,
          label: t(`places.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const edit = edits.find(
            ({ name }) => name === nativeEvent.actionName
          );
          if (edit) onAction(edit.name, code);
        }}
        style={!current && !editing && UNDER_CHECK}
        title={title}
        detail={detail}
        icon={current && !editing ? 'check' : undefined}
        onPress={() => onAction('open', code)}>
        {!editing && <PlaceGlance {...glance} />}
      </Line>
    );
    if (!editing) return line;
    return (
      <Editor $gap="none" $wrap>
        {line}
        <Row $gap="none">
          {EDITS.map(({ name, icon }) => (
            <IconButton
              key={name}
              testID={`${name}-${code}`}
              icon={icon}
              label={`${t(`places.${name}`)}: ${title}`}
              disabled={isBarred[name]}
              onPress={() => onAction(name, code)}
            />
          ))}
        </Row>
      </Editor>
    );
  }
);
