import { useEffect, useRef } from 'react';
import type { Watch } from '@domain/warnings/areas';
import { useFormat } from '@hooks/store';
import { showToast } from '../common/Toasts';

/** Tells the user when "My location" has become another place under their eyes. */
export const useMoveAnnouncement = (watch: Watch) => {
  const { t } = useFormat();
  const previous = useRef(watch);
  useEffect(() => {
    const { isMyLocation, place } = previous.current;
    previous.current = watch;
    if (isMyLocation && watch.isMyLocation && place.code !== watch.place.code) {
      showToast(
        t(watch.fromAbroad ? 'location.movedAbroad' : 'location.moved', {
          place: watch.place.name,
        })
      );
    }
  }, [watch, t]);
};
