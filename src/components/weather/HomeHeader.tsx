import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { styled } from 'styled-components/native';
import type { UserPlace } from '@domain/places/userPlace';
import {
  myLocationLabel,
  placeDetail,
  placeName,
} from '@domain/wording/places';
import { useAppDispatch, useFormat } from '@hooks/store';
import { followMyLocation } from '@store/location/locationThunks';
import { IconButton } from '../common/buttons';
import { Ground } from '../common/Ground';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { TopBar } from '../common/Screen';
import { Caption, Lead } from '../common/text';
import { Touchable } from '../common/Touchable';

const PlaceButton = styled(Touchable)({ flex: 1 });

export const HomeHeader = memo(
  ({ userPlace, sky }: { userPlace: UserPlace; sky: string }) => {
    const format = useFormat();
    const { t } = format;
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const { place, isMyLocation } = userPlace;
    const area = isMyLocation
      ? myLocationLabel(userPlace, format)
      : placeDetail(place, [], format);
    const name = placeName(place, format);
    return (
      <Ground name="sky">
        <TopBar sky={sky}>
          <IconButton
            round
            testID="locate"
            icon="locate"
            label={t('location.use')}
            onPress={() => dispatch(followMyLocation())}
          />
          <PlaceButton
            testID="open-places"
            aria-label={`${name}, ${area}. ${t('places.title')}`}
            onPress={() => navigation.navigate('Places')}>
            <Row $centred $gap="hair">
              <Lead
                testID="place-name"
                $flex="shrink"
                $align="center"
                numberOfLines={2}>
                {name}
              </Lead>
              <Icon name="expand" size={18} />
            </Row>
            <Row $centred $gap="xs">
              {isMyLocation && <Icon name="pin" size={13} />}
              <Caption $flex="shrink" $align="center" numberOfLines={2}>
                {area}
              </Caption>
            </Row>
          </PlaceButton>
          <IconButton
            round
            testID="open-search"
            icon="search"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
        </TopBar>
      </Ground>
    );
  }
);
