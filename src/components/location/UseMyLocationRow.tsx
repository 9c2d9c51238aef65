import { useNavigation } from '@react-navigation/native';
import { useAppSelector, useText, useRuntime } from '@hooks/runtime';
import { useLocating } from '@hooks/useLocating';
import { selectShownWatch } from '@store/places/selectors';
import { Stack } from '../common/layout';
import { ListRow } from '../common/ListRow';
import { LocationNotice } from './LocationNotice';

interface Props {
  testID: string;
  /** Called once "My location" is what Home shows. */
  onFollowing(): void;
}

export const UseMyLocationRow = ({ testID, onFollowing }: Props) => {
  const t = useText();
  const { store } = useRuntime();
  const { follow } = useLocating();
  const isFocused = useNavigation().isFocused;
  const place = useAppSelector((state) => state.myLocation.last?.place);
  const current = useAppSelector(
    (state) => selectShownWatch(state)?.isMyLocation
  );

  const onPress = async () => {
    const attempt = follow();
    // A known place opens at once, and is corrected when the fix comes.
    if (!place) await attempt;
    if (store.getState().places.followLocation && isFocused()) onFollowing();
  };
  return (
    <Stack>
      <ListRow
        testID={place ? 'my-location' : testID}
        icon={place ? 'pin' : 'locate'}
        title={t(place ? 'location.mine' : 'location.use')}
        detail={place?.name}
        trailingIcon={current ? 'check' : undefined}
        onPress={onPress}
      />
      <LocationNotice />
    </Stack>
  );
};
