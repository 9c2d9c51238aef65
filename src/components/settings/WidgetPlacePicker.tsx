import { View } from 'react-native';
import { watchCode } from '@domain/warnings/areas';
import { placeDetail, watchName } from '@domain/wording/places';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import {
  selectChosenWidgetWatch,
  selectWatches,
} from '@store/places/selectors';
import { settingsChanged } from '@store/settings/settingsSlice';
import { ListRow } from '../common/ListRow';

export const WidgetPlacePicker = () => {
  const format = useFormat();
  const dispatch = useAppDispatch();
  const watches = useAppSelector(selectWatches);
  const chosen = useAppSelector(selectChosenWidgetWatch);
  const places = watches.map(({ place }) => place);
  return (
    <View role="radiogroup">
      {[null, ...watches].map((watch) => {
        const code = watch && watchCode(watch);
        return (
          <ListRow
            key={code ?? ''}
            testID={`widget-place-${code ?? 'shown'}`}
            role="radio"
            aria-checked={watch === chosen}
            title={
              watch
                ? watchName(watch, format)
                : format.t('settings.widgetFollows')
            }
            detail={watch && placeDetail(watch.place, places, format)}
            trailingIcon={watch === chosen ? 'check' : undefined}
            onPress={() => dispatch(settingsChanged({ widgetPlaceCode: code }))}
          />
        );
      })}
    </View>
  );
};
