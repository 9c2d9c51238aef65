import { View } from 'react-native';
import { styled } from 'styled-components/native';
import type { Place } from '@domain/model';
import { SEATS } from '@domain/places/municipalities';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { historyCleared } from '@store/places/historySlice';
import { TextButton } from '../common/buttons';
import { Stack } from '../common/layout';
import { SectionHead } from '../common/SectionHead';
import { UseMyLocationRow } from '../location/UseMyLocationRow';
import { PlaceRow } from './PlaceRow';

const LARGEST_TOWNS = SEATS.slice(0, 6);

const ClearButton = styled(TextButton)({ alignSelf: 'flex-end' });

interface Props {
  onPick(place: Place): void;
  onFollowing(): void;
}

/** What an empty search field offers. */
export const Suggestions = ({ onPick, onFollowing }: Props) => {
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  const history = useAppSelector((state) => state.history.items).map(
    ({ place }) => place
  );
  const rows = (id: string, places: Place[], icon?: 'history') =>
    places.map((place) => (
      <PlaceRow
        key={place.code}
        testID={`${id}-${place.code}`}
        icon={icon}
        place={place}
        listed={places}
        onPick={onPick}
      />
    ));
  return (
    <Stack $gap="l">
      <UseMyLocationRow testID="use-my-location" onFollowing={onFollowing} />
      {history.length > 0 && (
        <View>
          <SectionHead title={t('search.history')} />
          {rows('history', history, 'history')}
          <ClearButton
            testID="clear-history"
            label={t('search.clearHistory')}
            onPress={() => dispatch(historyCleared())}
          />
        </View>
      )}
      <View>
        <SectionHead title={t('search.largest')} />
        {rows('town', LARGEST_TOWNS)}
      </View>
    </Stack>
  );
};
