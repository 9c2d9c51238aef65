import { useCallback } from 'react';
import { MAX_SAVED_PLACES } from '@config/limits';
import { placeName } from '@domain/wording/places';
import { useAppDispatch, useFormat } from '@hooks/store';
import { placeChosen, placeMoved } from '@store/places/placesSlice';
import { removePlace, undoRemovals } from '@store/places/placeThunks';
import { undoExpired } from '@store/places/removalsSlice';
import { showToast } from '../common/Toasts';
import type { PlaceAction } from './SavedPlaceRow';

export const usePlaceActions = (codes: string[], onChosen: () => void) => {
  const format = useFormat();
  const dispatch = useAppDispatch();

  return useCallback(
    (action: PlaceAction, code: string) => {
      const { t } = format;
      const index = codes.indexOf(code);
      if (action === 'open') {
        dispatch(placeChosen(code));
        return onChosen();
      }
      if (action !== 'delete') {
        dispatch(
          placeMoved({ code, to: index + (action === 'moveUp' ? -1 : 1) })
        );
        return;
      }
      const names = dispatch(removePlace(code)).map((place) =>
        placeName(place, format)
      );
      showToast(t('places.deleted', { place: names.join(', ') }), {
        label: t('places.undo'),
        onPress: () => {
          if (!dispatch(undoRemovals()))
            showToast(t('places.full', { limit: MAX_SAVED_PLACES }));
        },
        onExpire: () => dispatch(undoExpired()),
      });
    },
    [codes, dispatch, format, onChosen]
  );
};
