import type { Place } from '@domain/model';
import { highlight, type Segment } from '@domain/search/highlight';
import { placeDetail } from '@domain/wording/places';
import { useFormat } from '@hooks/store';
import type { IconName } from '../common/icons';
import { ListRow } from '../common/ListRow';
import { Span } from '../common/text';

interface Props {
  place: Place;
  /** The places shown with it, which it must not be mistaken for. */
  listed: Place[];
  query?: string;
  icon?: IconName;
  testID: string;
  onPick(place: Place): void;
}

export const PlaceRow = ({
  place,
  listed,
  query = '',
  onPick,
  ...props
}: Props) => {
  const format = useFormat();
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
  const [title, detail] = highlight(
    [place.name, placeDetail(place, listed, format)],
    query
  ).map(draw);
  return (
    <ListRow
      title={title}
      detail={detail}
      onPress={() => onPick(place)}
      {...props}
    />
  );
};
