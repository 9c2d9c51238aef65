import { useNavigation } from '@react-navigation/native';
import type { UserPlace } from '@domain/places/userPlace';
import { myLocationLabel } from '@domain/wording/places';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { chooseMyLocation } from '@store/location/locationThunks';
import { selectMyLocation } from '@store/places/selectors';
import { Stack } from '../common/layout';
import { ListRow } from '../common/ListRow';
import { PlaceGlance, useGlance } from '../places/PlaceGlance';
import { LocationNotice } from './LocationNotice';
import { RevokedNotice } from './RevokedNotice';

interface KnownProps {
  userPlace: UserPlace;
  withWeather: boolean;
  onPress(): void;
}

const KnownLocation = ({ userPlace, withWeather, onPress }: KnownProps) => {
  const glance = useGlance(userPlace);
  const title = myLocationLabel(userPlace, useFormat());
  return (
    <ListRow
      testID="my-location"
      aria-current={glance.current}
      aria-label={glance.labelWith([title, userPlace.place.name], withWeather)}
      icon={glance.current ? 'check' : 'pin'}
      title={title}
      detail={userPlace.place.name}
      onPress={onPress}>
      {withWeather && <PlaceGlance {...glance} />}
    </ListRow>
  );
};

interface Props {
  testID: string;
  withWeather?: boolean;
  /** Called once "My location" is what Home shows. */
  onFollowing(): void;
}

export const UseMyLocationRow = ({
  testID,
  withWeather = false,
  onFollowing,
}: Props) => {
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  const { isFocused } = useNavigation();
  const mine = useAppSelector(selectMyLocation);
  const onPress = async () => {
    if ((await dispatch(chooseMyLocation())) && isFocused()) onFollowing();
  };
  return (
    <Stack>
      {mine ? (
        <KnownLocation
          userPlace={mine}
          withWeather={withWeather}
          onPress={onPress}
        />
      ) : (
        <ListRow
          testID={testID}
          icon="locate"
          title={t('location.use')}
          onPress={onPress}
        />
      )}
      <RevokedNotice />
      <LocationNotice />
    </Stack>
  );
};
