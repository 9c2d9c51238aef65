import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { BodyText, Heading } from '@components/common/text';
import { Column, Stack } from '@components/common/layout';
import { CardStatus } from '@components/common/CardStatus';
import { Notice } from '@components/common/Notice';
import { Screen } from '@components/common/Screen';
import { Skeleton } from '@components/common/Skeleton';
import { showToast } from '@components/common/Toasts';
import type { OnPick } from '@components/search/PlaceRow';
import { Results } from '@components/search/Results';
import { SearchField } from '@components/search/SearchField';
import { Suggestions } from '@components/search/Suggestions';
import { MAX_SAVED_PLACES } from '@config/limits';
import { clearWinner } from '@domain/search/results';
import {
  isSearchable,
  prepareSearch,
  searchPlaces,
} from '@domain/search/searchPlaces';
import { placeName } from '@domain/wording/places';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { useGoHome } from '@hooks/useGoHome';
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
  const format = useFormat();
  const { t } = format;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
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

  const showHome = useGoHome();
  const goHome = () => {
    Keyboard.dismiss();
    if (!first) showHome();
  };
  const pick: OnPick = (place, how) => {
    const outcome = dispatch(pickPlace(place, query));
    setFull(outcome === 'full');
    if (outcome === 'duplicate' && how === 'add')
      showToast(t('places.duplicate', { place: placeName(place, format) }));
    if (outcome !== 'full') goHome();
  };
  const submit = () => {
    const winner = clearWinner(results);
    if (winner) pick(winner, 'add');
    else if (results.length > 0) Keyboard.dismiss();
  };
  const type = (text: string) => {
    dispatch(choosingBegan({ first: Boolean(first) }));
    setFull(false);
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
        <SearchField query={query} onChange={type} onSubmit={submit} />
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
            action={{
              label: t('places.open'),
              onPress: () =>
                navigation.navigate('Places', undefined, { pop: true }),
            }}
          />
        )}
      </Head>
      {/* Edge to edge, Android no longer resizes the window for the keyboard. */}
      <AboveKeyboard behavior="padding">
        <Results
          query={query}
          results={results}
          instead={instead()}
          onPick={pick}
        />
      </AboveKeyboard>
    </Screen>
  );
};

export const FirstSearchScreen = () => <SearchScreen first />;
