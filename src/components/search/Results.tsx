import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@assets/theme';
import type { Place } from '@domain/model';
import { resultRows } from '@domain/search/results';
import { placeDetail } from '@domain/wording/places';
import { useInViewFirst } from '@hooks/firstFrame';
import { useFormat } from '@hooks/store';
import { useScrollReset } from '@hooks/useScrollReset';
import { COLUMN } from '../common/layout';
import { ListRow, TWO_LINE_ROW } from '../common/ListRow';
import { ResultRow, type OnPick } from './PlaceRow';

interface Props {
  query: string;
  results: Place[];
  /** What shows where there are none. */
  instead: ReactNode;
  onPick: OnPick;
}

export const Results = ({ query, results, instead, onPick }: Props) => {
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  // With the keyboard up, about half as many rows are in view.
  const [height, setHeight] = useState(Infinity);
  const [unfolded, setUnfolded] = useState({ query, cities: [] as string[] });
  const cities = unfolded.query === query ? unfolded.cities : [];
  const drawn = useInViewFirst(Math.ceil(height / TWO_LINE_ROW), query);

  // Keyed by position, so that a keystroke rewrites the rows and makes none anew.
  const rows = resultRows(results, cities)
    .slice(0, drawn)
    .map((row, index) =>
      'place' in row ? (
        <ResultRow
          key={index}
          id="search-result"
          place={row.place}
          detail={placeDetail(row.place, results, format)}
          query={query}
          onPick={onPick}
        />
      ) : (
        <ListRow
          key={index}
          testID="more-districts"
          title={format.t('search.moreDistricts', { number: row.hidden })}
          detail={row.city}
          trailingIcon="expand"
          onPress={() => setUnfolded({ query, cities: [...cities, row.city] })}
        />
      )
    );

  return (
    <ScrollView
      ref={useScrollReset(query)}
      testID="search-results"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[COLUMN, { paddingBottom: bottom + SPACE.l }]}>
      {rows.length > 0 ? rows : instead}
    </ScrollView>
  );
};
