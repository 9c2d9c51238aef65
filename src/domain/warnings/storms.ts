// A place's warnings by phenomenon, in the order in which they matter.
import { URGENT_LOOKAHEAD } from '@config/limits';
import { groupBy, sortBy } from '@utils/lists';
import { isImminent, type Warning } from './timeline';

export const stormsOf = (timeline: Warning[], now: number) =>
  sortBy(
    [...groupBy(timeline, (each) => each.phenomenon).values()].map((own) => ({
      worst: own[0],
      steps: sortBy(own, ({ startsAt }) => startsAt),
      imminent: own.some((each) => isImminent(each, now)),
      urgent: own.some(
        ({ level, startsAt }) =>
          level !== 'yellow' && startsAt - now <= URGENT_LOOKAHEAD
      ),
    })),
    ({ urgent, imminent }) => -Number(urgent) - Number(imminent)
  );

export type Storm = ReturnType<typeof stormsOf>[number];
