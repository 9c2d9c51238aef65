// The feed is an index of files, of which the newest is the whole current state.
import * as v from 'valibot';
import { DAY, HOUR, MINUTE } from '@config/durations';
import { WARNING_INDEX_URL } from '@config/endpoints';
import type { Bulletin } from '@domain/warnings/bulletin';
import { parseInstant } from '@utils/clock';
import { readEnvelope, RequestFailure } from '../failure';
import { readWith, type Reply } from '../http';
import { mapWarnings } from './warningMapper';

// A pattern, since React Native's URL class does not parse as browsers do.
const LHMT_FILE = /^https?:\/\/((?:[a-z0-9-]+\.)*meteo\.lt\/[\w./%?=&-]*)$/i;
const MAX_FILE_AGE = 14 * DAY;
const MAX_CLOCK_GAP = HOUR;

/** "20240910115424-00000280", which sorts as time does; empty if there is none. */
const stampOf = (url: string) => /\d{14}(-\d+)?(?=[^/]*$)/.exec(url)?.[0] ?? '';

const ageOf = (stamp: string) =>
  Date.now() -
  parseInstant(
    stamp.replace(/^(....)(..)(..)(..)(..)(..).*/, '$1-$2-$3 $4:$5:$6')
  );

/** Null where the index lists no file. */
export const newestWarningFile = (index: unknown) => {
  const urls = readEnvelope(v.array(v.string()), index);
  if (urls.length === 0) return null;
  const newest = urls.reduce((a, b) => (stampOf(b) > stampOf(a) ? b : a));
  const address = LHMT_FILE.exec(newest)?.[1];
  if (!address)
    throw new RequestFailure('unreadable', `Not LHMT's address: ${newest}`);
  return { url: `https://${address}`, stamp: stampOf(newest) };
};

export const refuseOlder = ({ file }: Bulletin, { file: last }: Bulletin) => {
  // One stamp from the future must not shut out every file after it.
  if (file !== null && last && file < last && ageOf(last) > -DAY) {
    throw new RequestFailure(
      'unreadable',
      `The newest file is ${file || 'unstamped'}, after ${last} was read`
    );
  }
};

export const readWarningFeed = async (
  get: (url: string) => Promise<Reply>
): Promise<Bulletin> => {
  const index = await get(WARNING_INDEX_URL);
  const newest = readWith(newestWarningFile)(index);
  if (!newest)
    return {
      alerts: [],
      file: null,
      doubts: [{ cause: 'The index is empty' }],
    };

  const { alerts, doubts } = await get(newest.url).then(
    readWith((json) => mapWarnings(json, Date.now()))
  );
  const isRecent = ageOf(newest.stamp) <= MAX_FILE_AGE;
  if (!isRecent) doubts.push({ cause: `Old or unstamped file: ${newest.url}` });
  if (Math.abs(index.clockGap) > MAX_CLOCK_GAP) {
    const minutes = Math.round(index.clockGap / MINUTE);
    doubts.push({ cause: `LHMT's clock is ${minutes} min from the device's` });
  }
  return { alerts, file: newest.stamp, doubts };
};
