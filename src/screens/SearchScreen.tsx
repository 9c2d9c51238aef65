import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { FlatList, Keyboard, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { BodyText, Heading } from '@components/common/text';
import { COLUMN, Column, Stack } from '@components/common/layout';
import { CardStatus } from '@components/common/CardStatus';
import { Notice } from '@components/common/Notice';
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
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { choosingBegan } from '@store/location/locationEvents';
import { pickPlace } from '@store/places/placeThunks';

const Head = styled(Column)({
  gap: SPACE.s,
  paddingTop: SPACE.l,
  paddingBottom: SPACE.xs,
});
const Empty = styled(Stack)({ paddingTop: SPACE.l });
const AboveKeyboard = styled(KeyboardAvoidingView)({ flex: 1 });

/** As the `first` screen there is no Home yet; it appears with the first place. */
export const SearchScreen = ({ first }: { first?: boolean }) => {
  const { t } = useFormat();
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

  const type = (text: string) => {
    dispatch(choosingBegan({ first: Boolean(first) }));
    setQuery(text);
  };

  const instead = () => {
    if (!searching) return <Suggestions onPick={pick} onFollowing={goHome} />;
    if (!places) return list.loading ? <Skeleton height={200} /> : null;
    return (
      <Empty testID="no-results" aria-live="polite">
        <Heading>{t('search.noResults')}</Heading>
        <BodyText $tone="secondary">{t('search.noResultsText')}</BodyText>
      </Empty>
    );
  };

  return (
    <Screen title={t('search.title')} root={first}>
      <Head>
        <SearchField
          query={query}
          onChange={type}
          onSubmit={() => results[0] && pick(results[0])}
        />
        {!places && (
          <CardStatus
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
      </Head>
      {/* Edge to edge, Android no longer resizes the window for the keyboard. */}
      <AboveKeyboard behavior="padding">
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
          contentContainerStyle={[COLUMN, { paddingBottom: bottom + SPACE.l }]}
        />
      </AboveKeyboard>
    </Screen>
  );
};

export const FirstSearchScreen = () => <SearchScreen first />;
