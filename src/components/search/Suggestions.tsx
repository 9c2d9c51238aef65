import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { SEATS } from '@domain/places/municipalities';
import { placeDetail } from '@domain/wording/places';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { historyCleared } from '@store/places/historySlice';
import { TextButton } from '../common/buttons';
import { Stack } from '../common/layout';
import { SectionHead } from '../common/SectionHead';
import { UseMyLocationRow } from '../location/UseMyLocationRow';
import { PlaceRow, ResultRow, type OnPick } from './PlaceRow';

const LARGEST_TOWNS = SEATS.slice(0, 6);

const ClearButton = styled(TextButton)({ alignSelf: 'flex-end' });

interface Props {
  onPick: OnPick;
  onFollowing(): void;
}

/** What an empty search field offers. */
export const Suggestions = ({ onPick, onFollowing }: Props) => {
  const format = useFormat();
  const { t } = format;
  const dispatch = useAppDispatch();
  const history = useAppSelector((state) => state.history.items).map(
    ({ place }) => place
  );
  return (
    <Stack $gap="l">
      <UseMyLocationRow testID="use-my-location" onFollowing={onFollowing} />
      {history.length > 0 && (
        <View>
          <SectionHead title={t('search.history')} />
          {history.map((place) => (
            <PlaceRow
              key={place.code}
              testID={`history-${place.code}`}
              icon="history"
              place={place}
              detail={placeDetail(place, history, format)}
              onPress={() => onPick(place, 'open')}
            />
          ))}
          <ClearButton
            testID="clear-history"
            label={t('search.clearHistory')}
            onPress={() => dispatch(historyCleared())}
          />
        </View>
      )}
      <View>
        <SectionHead title={t('search.largest')} />
        {LARGEST_TOWNS.map((place) => (
          <ResultRow
            key={place.code}
            id="town"
            place={place}
            detail={placeDetail(place, [], format)}
            onPick={onPick}
          />
        ))}
      </View>
    </Stack>
  );
};
