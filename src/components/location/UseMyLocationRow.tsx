import { useNavigation } from '@react-navigation/native';
import { myLocationLabel } from '@domain/wording/places';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { chooseMyLocation } from '@store/location/locationThunks';
import {
  selectMyLocationWatch,
  selectShownWatch,
} from '@store/places/selectors';
import { Stack } from '../common/layout';
import { ListRow } from '../common/ListRow';
import { LocationNotice } from './LocationNotice';
import { RevokedNotice } from './RevokedNotice';

interface Props {
  testID: string;
  /** Called once "My location" is what Home shows. */
  onFollowing(): void;
}

export const UseMyLocationRow = ({ testID, onFollowing }: Props) => {
  const format = useFormat();
  const dispatch = useAppDispatch();
  const isFocused = useNavigation().isFocused;
  const mine = useAppSelector(selectMyLocationWatch);
  const place = mine?.place;
  const current = useAppSelector(
    (state) => selectShownWatch(state)?.isMyLocation
  );

  const onPress = async () => {
    if ((await dispatch(chooseMyLocation())) && isFocused()) onFollowing();
  };
  return (
    <Stack>
      <ListRow
        testID={place ? 'my-location' : testID}
        icon={place ? 'pin' : 'locate'}
        title={mine ? myLocationLabel(mine, format) : format.t('location.use')}
        detail={place?.name}
        trailingIcon={current ? 'check' : undefined}
        onPress={onPress}
      />
      <RevokedNotice />
      <LocationNotice />
    </Stack>
  );
};
