import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FONTS } from '@assets/theme';
import type { Place } from '@domain/model';
import { highlight, type Segment } from '@domain/search/highlight';
import { placeDetail } from '@domain/wording/places';
import { useFormat } from '@hooks/runtime';
import type { IconName } from '../common/icons';
import { ListRow } from '../common/ListRow';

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
  const match = [styles.match, { color: useTheme().colours.title }];
  const draw = (segments: Segment[]) =>
    segments.map(({ text, matched }, index) =>
      matched ? (
        <Text key={index} testID="match" style={match}>
          {text}
        </Text>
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

const styles = StyleSheet.create({ match: { fontFamily: FONTS.bold } });
