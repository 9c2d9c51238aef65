import { memo } from 'react';
import { styled } from 'styled-components/native';
import type { IconName } from '@assets/glyphs';
import { SPACE } from '@assets/theme';
import type { Place } from '@domain/model';
import { highlight, type Segment } from '@domain/search/highlight';
import { placeName } from '@domain/wording/places';
import { useAppSelector, useFormat } from '@hooks/store';
import { IconButton } from '../common/buttons';
import { ListRow } from '../common/ListRow';
import { Span } from '../common/text';

/** `add` is a tap on a result, which a place that is already saved answers with a toast. */
export type OnPick = (place: Place, how: 'add' | 'open') => void;

interface Props {
  place: Place;
  detail: string;
  query?: string;
  icon?: IconName;
  testID: string;
  onPress(place: Place): void;
}

const draw = (segments: Segment[]) =>
  segments.map(({ text, matched }, index) =>
    matched ? (
      <Span key={index} testID="match" $tone="title" $weight="bold">
        {text}
      </Span>
    ) : (
      text
    )
  );

export const PlaceRow = ({
  place,
  detail,
  query = '',
  onPress,
  ...props
}: Props) => {
  const [title, area] = highlight(
    [placeName(place, useFormat()), detail],
    query
  ).map(draw);
  return (
    <ListRow
      title={title}
      detail={area}
      onPress={() => onPress(place)}
      {...props}
    />
  );
};

const Marked = styled.View({ justifyContent: 'center' });
const BesideMark = styled(PlaceRow)({ paddingRight: 2 * SPACE.xl });
const Mark = styled(IconButton)({ position: 'absolute', right: 0 });

interface ResultProps extends Pick<Props, 'place' | 'detail' | 'query'> {
  id: string;
  onPick: OnPick;
}

/** A place to add, with a star if it is saved already. */
export const ResultRow = memo(({ id, onPick, ...props }: ResultProps) => {
  const format = useFormat();
  const { place } = props;
  const isSaved = useAppSelector((state) =>
    state.places.saved.some((each) => each.place.code === place.code)
  );
  const row = {
    ...props,
    testID: `${id}-${place.code}`,
    onPress: () => onPick(place, 'add'),
  };
  if (!isSaved) return <PlaceRow {...row} />;
  return (
    <Marked>
      <BesideMark {...row} />
      <Mark
        testID={`saved-${place.code}`}
        icon="saved"
        label={format.t('search.openSaved', {
          place: placeName(place, format),
        })}
        onPress={() => onPick(place, 'open')}
      />
    </Marked>
  );
});
