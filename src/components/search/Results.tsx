import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@assets/theme';
import type { Place } from '@domain/model';
import { resultRows, type ResultRow as Row } from '@domain/search/results';
import { placeDetail } from '@domain/wording/places';
import { useFormat } from '@hooks/store';
import { COLUMN } from '../common/layout';
import { ListRow } from '../common/ListRow';
import { ResultRow, type OnPick } from './PlaceRow';

interface Props {
  query: string;
  results: Place[];
  /** What shows where there are none. */
  instead: ReactElement | null;
  onPick: OnPick;
}

export const Results = ({ query, results, instead, onPick }: Props) => {
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlatList<Row>>(null);
  const [unfolded, setUnfolded] = useState({ query, cities: [] as string[] });
  const cities = unfolded.query === query ? unfolded.cities : [];
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const renderRow = ({ item }: { item: Row }) =>
    'place' in item ? (
      <ResultRow
        id="search-result"
        place={item.place}
        detail={placeDetail(item.place, results, format)}
        query={query}
        onPick={onPick}
      />
    ) : (
      <ListRow
        testID="more-districts"
        title={format.t('search.moreDistricts', { number: item.hidden })}
        detail={item.city}
        trailingIcon="expand"
        onPress={() => setUnfolded({ query, cities: [...cities, item.city] })}
      />
    );
  return (
    <FlatList
      ref={list}
      testID="search-results"
      data={resultRows(results, cities)}
      renderItem={renderRow}
      ListEmptyComponent={instead}
      initialNumToRender={10}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[COLUMN, { paddingBottom: bottom + SPACE.l }]}
    />
  );
};
