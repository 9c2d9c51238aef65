import { useNavigation } from '@react-navigation/native';
import type { Watch } from '@domain/warnings/areas';
import { myLocationLabel } from '@domain/wording/places';
import { sentence } from '@domain/wording/spoken';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { chooseMyLocation } from '@store/location/locationThunks';
import {
  selectMyLocationWatch,
  selectShownWatch,
} from '@store/places/selectors';
import { Stack } from '../common/layout';
import { ListRow } from '../common/ListRow';
import { buttonLabel } from '../common/Spoken';
import { PlaceGlance, useGlance } from '../places/PlaceGlance';
import { LocationNotice } from './LocationNotice';
import { RevokedNotice } from './RevokedNotice';

interface KnownProps {
  watch: Watch;
  withWeather: boolean;
  onPress(): void;
}

const KnownLocation = ({ watch, withWeather, onPress }: KnownProps) => {
  const format = useFormat();
  const current = useAppSelector(selectShownWatch) === watch;
  const glance = useGlance(watch, withWeather);
  const title = myLocationLabel(watch, format);
  return (
    <ListRow
      testID="my-location"
      aria-current={current}
      aria-label={buttonLabel(
        sentence([
          title,
          watch.place.name,
          current && format.t('places.current'),
          ...(withWeather ? glance.spoken : []),
        ])
      )}
      icon={current ? 'check' : 'pin'}
      title={title}
      detail={watch.place.name}
      onPress={onPress}>
      {withWeather && <PlaceGlance {...glance.shown} />}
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
  const mine = useAppSelector(selectMyLocationWatch);
  const onPress = async () => {
    if ((await dispatch(chooseMyLocation())) && isFocused()) onFollowing();
  };
  return (
    <Stack>
      {mine ? (
        <KnownLocation
          watch={mine}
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
