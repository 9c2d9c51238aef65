import type { ComponentType } from 'react';
import type { Watch } from '@domain/warnings/areas';
import { useAppSelector } from '@hooks/store';
import { selectShownWatch } from '@store/places/selectors';

export interface ShownPlaceProps {
  watch: Watch;
}

/** Draws nothing in the moment between the last place going and Search opening. */
export const withShownPlace = (Content: ComponentType<ShownPlaceProps>) =>
  function WithShownPlace() {
    const watch = useAppSelector(selectShownWatch);
    return watch && <Content watch={watch} />;
  };
