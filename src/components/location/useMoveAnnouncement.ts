import { useEffect, useRef } from 'react';
import type { UserPlace } from '@domain/places/userPlace';
import { useFormat } from '@hooks/store';
import { showToast } from '../common/Toasts';

/** Tells the user when "My location" has become another place under their eyes. */
export const useMoveAnnouncement = (userPlace: UserPlace) => {
  const { t } = useFormat();
  const previous = useRef(userPlace);
  useEffect(() => {
    const { isMyLocation, place } = previous.current;
    previous.current = userPlace;
    if (
      isMyLocation &&
      userPlace.isMyLocation &&
      place.code !== userPlace.place.code
    ) {
      showToast(
        t(userPlace.fromAbroad ? 'location.movedAbroad' : 'location.moved', {
          place: userPlace.place.name,
        })
      );
    }
  }, [userPlace, t]);
};
