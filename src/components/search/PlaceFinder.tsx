import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { MAX_SAVED_PLACES } from '@config/limits';
import { queryWords } from '@domain/search/query';
import { clearWinner } from '@domain/search/results';
import { isSearchable } from '@domain/search/searchPlaces';
import { placeName } from '@domain/wording/places';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { useGoHome } from '@hooks/useGoHome';
import { usePlaceSearch } from '@hooks/usePlaceSearch';
import { choosingBegan } from '@store/location/locationEvents';
import { pickPlace } from '@store/places/placeThunks';
import { BodyText, Heading } from '../common/text';
import { Column, Stack } from '../common/layout';
import { CardStatus } from '../common/CardStatus';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { showToast } from '../common/Toasts';
import { QueryContext, type OnPick } from './PlaceRow';
import { Results } from './Results';
import { SearchField } from './SearchField';
import { Suggestions } from './Suggestions';

const NO_WORDS: string[] = [];

const Head = styled(Column)({
  gap: SPACE.s,
  paddingTop: SPACE.l,
  paddingBottom: SPACE.xs,
});
const Empty = styled(Stack)({ paddingTop: SPACE.l });

/** As the `first` screen there is no Home yet; it appears with the first place. */
export const PlaceFinder = ({ first }: { first: boolean }) => {
  const format = useFormat();
  const { t } = format;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const typed = useRef(query);
  const [full, setFull] = useState(false);
  const { list, results } = usePlaceSearch(query);
  const places = list.value;

  const showHome = useGoHome();
  const goHome = useCallback(() => {
    Keyboard.dismiss();
    if (!first) showHome();
  }, [first, showHome]);
  const pick = useCallback<OnPick>(
    (place, how) => {
      const outcome = dispatch(pickPlace(place, typed.current));
      setFull(outcome === 'full');
      if (outcome === 'duplicate' && how === 'add') {
        const name = placeName(place, format);
        showToast(format.t('places.duplicate', { place: name }));
      }
      if (outcome !== 'full') goHome();
    },
    [dispatch, format, goHome]
  );
  const submit = () => {
    const winner = clearWinner(results, query);
    if (winner) pick(winner, 'add');
    else if (results.length > 0) Keyboard.dismiss();
  };
  // Typing keeps a late fix from cutting in. The store need hear that only once.
  const hasBegun = useAppSelector(
    ({ locating }) => !locating.wanted && locating.choosingFirst === first
  );
  const type = useCallback(
    (text: string) => {
      if (!hasBegun) dispatch(choosingBegan({ first }));
      typed.current = text;
      setFull(false);
      setQuery(text);
    },
    [dispatch, first, hasBegun]
  );

  const suggestions = useMemo(
    () => <Suggestions onPick={pick} onFollowing={goHome} />,
    [pick, goHome]
  );
  const instead = () => {
    if (results.length > 0) return null;
    if (!isSearchable(query)) return suggestions;
    if (!places) return list.loading ? <Skeleton height={200} /> : null;
    return (
      <Empty testID="no-results" aria-live="polite">
        <Heading>{t('search.noResults')}</Heading>
        <BodyText $tone="secondary">{t('search.noResultsText')}</BodyText>
      </Empty>
    );
  };

  return (
    <>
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
      <QueryContext value={results[0] ? queryWords(query) : NO_WORDS}>
        <Results results={results} instead={instead()} onPick={pick} />
      </QueryContext>
    </>
  );
};
