import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { placeDetail } from '@domain/wording/places';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { useAfterFirstFrame } from '@hooks/firstFrame';
import { placeMoved } from '@store/places/placesSlice';
import { selectSavedPlaces } from '@store/places/selectors';
import { memoizeWeakly } from '@utils/lists';
import { MovableRow } from './MovableRow';
import { atRest } from './rowMotions';
import { SavedPlaceRow, type PlaceAction } from './SavedPlaceRow';
import { usePlaceActions } from './usePlaceActions';
import { useRowGestures, type Scroller } from './useRowGestures';

// A browser ends a gesture with a click on the row under it, unless a new touch has begun.
const CLICK_AFTER_GESTURE = 50;

interface Props {
  editing: boolean;
  /** How many rows have been in view. */
  reach: number;
  scroller: RefObject<Scroller>;
  onDragging(dragging: boolean): void;
  onChosen(): void;
}

export const SavedPlaces = ({
  editing,
  reach,
  scroller,
  onDragging,
  onChosen,
}: Props) => {
  const format = useFormat();
  const dispatch = useAppDispatch();
  const userPlaces = useAppSelector(selectSavedPlaces);
  const places = userPlaces.map(({ place }) => place);
  const codes = useMemo(
    () => userPlaces.map(({ place }) => place.code),
    [userPlaces]
  );
  const isDrawn = useAfterFirstFrame();
  const act = usePlaceActions(codes, onChosen);

  const [motionOf] = useState(() => memoizeWeakly(atRest));
  useLayoutEffect(() => {
    for (const place of userPlaces)
      motionOf(place).offset.setValue({ x: 0, y: 0 });
  }, [userPlaces, motionOf]);
  const { gesture, grip, touch } = useRowGestures({
    scroller,
    rows: userPlaces.map(motionOf),
    onSwiped: (index) => act('delete', codes[index] ?? ''),
    onDropped: (from, to) =>
      dispatch(placeMoved({ code: codes[from] ?? '', to })),
  });
  const dragging = grip?.kind === 'drag';
  useEffect(() => onDragging(dragging), [onDragging, dragging]);

  const onAction = useCallback(
    (action: PlaceAction, code: string) => {
      if (Date.now() - touch.endedAt > CLICK_AFTER_GESTURE) act(action, code);
    },
    [act, touch]
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {userPlaces
          .slice(0, isDrawn ? Infinity : reach)
          .map((userPlace, index) => (
            <MovableRow
              key={userPlace.place.code}
              held={grip?.from === index ? grip.kind : undefined}
              motion={motionOf(userPlace)}>
              <SavedPlaceRow
                userPlace={userPlace}
                detail={placeDetail(userPlace.place, places, format)}
                editing={editing}
                first={index === 0}
                last={index === userPlaces.length - 1}
                onAction={onAction}
              />
            </MovableRow>
          ))}
      </View>
    </GestureDetector>
  );
};
