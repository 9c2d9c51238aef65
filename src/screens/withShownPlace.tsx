import type { ComponentType } from 'react';
import type { UserPlace } from '@domain/places/userPlace';
import { useAppSelector } from '@hooks/store';
import { selectShownPlace } from '@store/places/selectors';

export interface ShownPlaceProps {
  userPlace: UserPlace;
}

/** Draws nothing in the moment between the last place going and Search opening. */
export const withShownPlace = (Content: ComponentType<ShownPlaceProps>) =>
  function WithShownPlace() {
    const userPlace = useAppSelector(selectShownPlace);
    return userPlace && <Content userPlace={userPlace} />;
  };
