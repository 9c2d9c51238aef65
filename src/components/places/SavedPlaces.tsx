import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { MAX_SAVED_PLACES } from '@config/limits';
import { placeDetail } from '@domain/wording/places';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import {
  placeChosen,
  placeMoved,
  type SavedPlace,
} from '@store/places/placesSlice';
import { removePlace, undoRemoval } from '@store/places/placeThunks';
import { selectShownWatch } from '@store/places/selectors';
import { showToast } from '../common/Toasts';
import { SavedPlaceRow, type PlaceActions } from './SavedPlaceRow';

interface Props {
  editing: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onChosen(): void;
}

export const SavedPlaces = ({ editing, scrollRef, onChosen }: Props) => {
  const format = useFormat();
  const { t } = format;
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.places.saved);
  const shown = useAppSelector(selectShownWatch);
  const places = saved.map(({ place }) => place);

  const remove = (item: SavedPlace) => {
    const removal = dispatch(removePlace(item));
    showToast(t('places.deleted', { place: item.place.name }), {
      label: t('places.undo'),
      onPress: () => {
        if (!dispatch(undoRemoval(removal)))
          showToast(t('places.full', { limit: MAX_SAVED_PLACES }));
      },
    });
  };

  const actionsFor = (item: SavedPlace, index: number): PlaceActions => {
    const { code } = item.place;
    const moveTo = (to: number) =>
      saved[to] && (() => dispatch(placeMoved({ code, to })));
    return {
      open: () => {
        dispatch(placeChosen(code));
        onChosen();
      },
      delete: () => remove(item),
      moveUp: moveTo(index - 1),
      moveDown: moveTo(index + 1),
    };
  };

  return (
    <Sortable.Grid
      columns={1}
      data={saved}
      keyExtractor={({ place }) => place.code}
      scrollableRef={scrollRef}
      overDrag="vertical"
      activeItemScale={1.02}
      enableActiveItemSnap={false}
      dragActivationDelay={300}
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ key, toIndex }) =>
        dispatch(placeMoved({ code: key, to: toIndex }))
      }
      renderItem={({ item, index }) => (
        <SavedPlaceRow
          place={item.place}
          detail={placeDetail(item.place, places, format)}
          current={
            shown?.isMyLocation === false &&
            shown.place.code === item.place.code
          }
          editing={editing}
          actions={actionsFor(item, index)}
        />
      )}
    />
  );
};
