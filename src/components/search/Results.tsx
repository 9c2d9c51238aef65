import { memo, useState, type ReactElement } from 'react';
import { FlatList, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { Place } from '@domain/model';
import { resultRows, type ResultRow as Row } from '@domain/search/results';
import { placeDetail } from '@domain/wording/places';
import { useFormat } from '@hooks/store';
import { useScrollReset } from '@hooks/useScrollReset';
import { COLUMN } from '../common/layout';
import { ListRow, TWO_LINE_ROW } from '../common/ListRow';
import { ResultRow, type OnPick } from './PlaceRow';

// Edge to edge, Android no longer resizes the window for the keyboard.
const AboveKeyboard = styled(KeyboardAvoidingView)({ flex: 1 });

interface Props {
  results: Place[];
  /** What shows where there are none. */
  instead: ReactElement | null;
  onPick: OnPick;
}

export const Results = memo(({ results, instead, onPick }: Props) => {
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState<Place[]>();
  const [unfolded, setUnfolded] = useState({ results, cities: [] as string[] });
  const cities = unfolded.results === results ? unfolded.cities : [];

  const rows = resultRows(results, cities);
  // Room for the rows not yet drawn, so that a first flick is not cut short.
  const room = {
    minHeight: rows.length * TWO_LINE_ROW,
    paddingBottom: bottom + SPACE.l,
  };

  const row = ({ item }: { item: Row }) =>
    'place' in item ? (
      <ResultRow
        id="search-result"
        place={item.place}
        detail={placeDetail(item.place, results, format)}
        onPick={onPick}
      />
    ) : (
      <ListRow
        testID="more-districts"
        title={format.t('search.moreDistricts', { number: item.hidden })}
        detail={item.city}
        trailingIcon="expand"
        onPress={() => setUnfolded({ results, cities: [...cities, item.city] })}
      />
    );
  return (
    <AboveKeyboard behavior="padding">
      <FlatList
        ref={useScrollReset<FlatList>(results)}
        testID="search-results"
        data={rows}
        renderItem={row}
        // Keyed by position, so that a keystroke rewrites the rows and makes none anew.
        keyExtractor={(_, index) => String(index)}
        ListHeaderComponent={instead}
        // While the user types, only the rows above the keyboard are worth drawing.
        initialNumToRender={7}
        windowSize={scrolled === results ? 7 : 1}
        onScroll={(event) =>
          event.nativeEvent.contentOffset.y > 0 && setScrolled(results)
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[COLUMN, room]}
      />
    </AboveKeyboard>
  );
});
