// Each notification carries what it says and what it told, so the tray can be
// kept true, and can stand in for a record that could not be read or saved.
import * as v from 'valibot';
import { Notice } from '@domain/tray';
import type { ShownNotification } from '@platform/types';
import { parseJson } from '@utils/json';
import { SeenStorms } from './seenStormsSlice';

const Memo = v.object({ ...Notice.entries, ...SeenStorms.entries });
export type Memo = v.InferOutput<typeof Memo>;

/** Every release has begun its ids like this. */
export const idFor = (phenomenon: string) => `${phenomenon}|`;

export const readShown = ({ id, memo: text }: ShownNotification) => {
  const parsed = parseJson(text);
  const memo = v.is(Memo, parsed) ? parsed : undefined;
  return { id, memo, phenomenon: memo?.phenomenon ?? id.replace(/\|.*/, '') };
};

/** The record, with what the tray was told after it was last saved. */
export const withTray = (
  { told, postedAt }: SeenStorms,
  tray: { memo?: Memo }[]
) => {
  const later = tray.flatMap(({ memo }) =>
    memo && memo.postedAt > postedAt ? memo : []
  );
  const replaced = later.map(({ phenomenon }) => phenomenon);
  return {
    told: [
      ...told.filter(({ phenomenon }) => !replaced.includes(phenomenon)),
      ...later.flatMap((memo) => memo.told),
    ],
    postedAt: Math.max(postedAt, ...later.map((memo) => memo.postedAt)),
  };
};
