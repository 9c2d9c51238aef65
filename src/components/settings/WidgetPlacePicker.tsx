import { View } from 'react-native';
import { userPlaceCode } from '@domain/places/userPlace';
import { placeDetail, userPlaceName } from '@domain/wording/places';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import {
  selectChosenWidgetPlace,
  selectUserPlaces,
} from '@store/places/selectors';
import { settingsChanged } from '@store/settings/settingsSlice';
import { ListRow } from '../common/ListRow';

export const WidgetPlacePicker = () => {
  const format = useFormat();
  const dispatch = useAppDispatch();
  const userPlaces = useAppSelector(selectUserPlaces);
  const chosen = useAppSelector(selectChosenWidgetPlace);
  const places = userPlaces.map(({ place }) => place);
  return (
    <View role="radiogroup">
      {[null, ...userPlaces].map((userPlace) => {
        const code = userPlace && userPlaceCode(userPlace);
        return (
          <ListRow
            key={code ?? ''}
            testID={`widget-place-${code ?? 'shown'}`}
            role="radio"
            aria-checked={userPlace === chosen}
            title={
              userPlace
                ? userPlaceName(userPlace, format)
                : format.t('settings.widgetFollows')
            }
            detail={userPlace && placeDetail(userPlace.place, places, format)}
            trailingIcon={userPlace === chosen ? 'check' : undefined}
            onPress={() => dispatch(settingsChanged({ widgetPlaceCode: code }))}
          />
        );
      })}
    </View>
  );
};
