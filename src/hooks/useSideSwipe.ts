import { useEffect, useRef, useState } from 'react';
import { PanResponder } from 'react-native';

const CLAIM_DISTANCE = 20;
const SWIPE_DISTANCE = 50;

/** Props for a view on which a sideways swipe steps back or forth. */
export const useSideSwipe = (step: (by: 1 | -1) => void) => {
  // The responder outlives a render, so that a redraw does not cut a swipe short.
  const latest = useRef(step);
  useEffect(() => {
    latest.current = step;
  });
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > Math.max(CLAIM_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => {
        if (Math.abs(dx) > SWIPE_DISTANCE) latest.current(dx < 0 ? 1 : -1);
      },
    })
  );
  return responder.panHandlers;
};
