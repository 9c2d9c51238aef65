import { lruMemoize } from '@reduxjs/toolkit';
import { createContext, memo, use } from 'react';
import { styled } from 'styled-components/native';
import type { IconName } from '@assets/glyphs';
import { SPACE } from '@assets/theme';
import type { Place } from '@domain/model';
import { highlight } from '@domain/search/highlight';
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
  icon?: IconName;
  testID: string;
  onPress(): void;
}

/** A keystroke reaches the rows' words through this, and redraws nothing around them. */
export const QueryContext = createContext<string[]>([]);

// A row's lines share the typed words, so they are marked together.
const marked = lruMemoize(highlight);

const Highlighted = ({ lines, line }: { lines: string[]; line: number }) =>
  marked(lines, use(QueryContext))[line]?.map(({ text, matched }, index) =>
    matched ? (
      <Span key={index} testID="match" $tone="title" $weight="bold">
        {text}
      </Span>
    ) : (
      text
    )
  );

export const PlaceRow = ({ place, detail, ...props }: Props) => {
  const lines = [placeName(place, useFormat()), detail];
  return (
    <ListRow
      title={<Highlighted lines={lines} line={0} />}
      detail={<Highlighted lines={lines} line={1} />}
      {...props}
    />
  );
};

const Marked = styled.View({ justifyContent: 'center' });
const BesideMark = styled(PlaceRow)({ paddingRight: 2 * SPACE.xl });
const Mark = styled(IconButton)({ position: 'absolute', right: 0 });

interface ResultProps extends Pick<Props, 'place' | 'detail'> {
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
