import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import {
  FlatList,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Heading } from '@components/common/AppText';
import { layout, Stack } from '@components/common/layout';
import { FailureNotice, Notice } from '@components/common/Notice';
import { Screen } from '@components/common/Screen';
import { Skeleton } from '@components/common/Skeleton';
import { showToast } from '@components/common/Toasts';
import { PlaceRow } from '@components/search/PlaceRow';
import { SearchField } from '@components/search/SearchField';
import { Suggestions } from '@components/search/Suggestions';
import { MAX_SAVED_PLACES } from '@config/limits';
import type { Place } from '@domain/model';
import {
  isSearchable,
  prepareSearch,
  searchPlaces,
} from '@domain/search/searchPlaces';
import { useAppDispatch, useAppSelector, useText } from '@hooks/runtime';
import { useResource } from '@hooks/useResource';
import { pickPlace } from '@store/places/placeThunks';

/** As the `first` screen there is no Home yet; it appears with the first place. */
export const SearchScreen = ({ first }: { first?: boolean }) => {
  const t = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [full, setFull] = useState(false);
  const list = useResource('places', null);
  const places = list.value;
  const near = useAppSelector((state) => state.myLocation.last?.place);

  useEffect(() => {
    if (places) prepareSearch(places);
  }, [places]);
  const results = useMemo(
    () => (places ? searchPlaces(places, query, near) : []),
    [places, query, near]
  );
  const searching = isSearchable(query);

  const goHome = () => {
    Keyboard.dismiss();
    if (!first)
      navigation.navigate(
        'Tabs',
        { screen: 'Weather', params: { screen: 'Home', pop: true } },
        { pop: true }
      );
  };
  const pick = (place: Place) => {
    const outcome = dispatch(pickPlace(place, query));
    setFull(outcome === 'full');
    if (outcome === 'duplicate')
      showToast(t('places.duplicate', { place: place.name }));
    if (outcome !== 'full') goHome();
  };

  const instead = () => {
    if (!searching) return <Suggestions onPick={pick} onFollowing={goHome} />;
    if (!places) return list.failure ? null : <Skeleton height={200} />;
    return (
      <Stack testID="no-results" aria-live="polite" style={styles.empty}>
        <Heading>{t('search.noResults')}</Heading>
        <AppText tone="secondary">{t('search.noResultsText')}</AppText>
      </Stack>
    );
  };

  return (
    <Screen title={t('search.title')} root={first}>
      <View style={[layout.column, styles.head]}>
        <SearchField
          query={query}
          onChange={setQuery}
          onSubmit={() => results[0] && pick(results[0])}
        />
        {!places && (
          <FailureNotice
            testID="list-failure"
            subject={t('search.listFailed')}
            of={list}
          />
        )}
        {full && (
          <Notice
            testID="places-full"
            icon="warning"
            text={t('places.full', { limit: MAX_SAVED_PLACES })}
          />
        )}
      </View>
      {/* Edge to edge, Android no longer resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <FlatList
          data={results}
          keyExtractor={({ code }) => code}
          renderItem={({ item }) => (
            <PlaceRow
              testID={`search-result-${item.code}`}
              place={item}
              listed={results}
              query={query}
              onPick={pick}
            />
          )}
          ListEmptyComponent={instead()}
          initialNumToRender={10}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            layout.column,
            { paddingBottom: bottom + 16 },
          ]}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
};

export const FirstSearchScreen = () => <SearchScreen first />;

const styles = StyleSheet.create({
  head: { gap: 8, paddingTop: 16, paddingBottom: 4 },
  empty: { paddingTop: 16 },
});
