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
const MAX_FILE_AGE = 45 * DAY;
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

const refuseOlder = (stamp: string, lastStamp: string) => {
  // One stamp from the future must not shut out every file after it.
  if (stamp < lastStamp && ageOf(lastStamp) > -DAY) {
    throw new RequestFailure(
      'unreadable',
      `The newest file is ${stamp || 'unstamped'}, after ${lastStamp} was read`
    );
  }
};

const clockDoubts = ({ clockGap }: Reply) =>
  Math.abs(clockGap) > MAX_CLOCK_GAP
    ? [`LHMT's clock is ${Math.round(clockGap / MINUTE)} min from the device's`]
    : [];

export const readWarningFeed = async (
  get: (url: string) => Promise<Reply>,
  lastFile: string | null = null
): Promise<Bulletin> => {
  const index = await get(WARNING_INDEX_URL);
  const newest = readWith((json) => {
    const file = newestWarningFile(json);
    if (file && lastFile) refuseOlder(file.stamp, lastFile);
    return file;
  })(index);
  if (!newest) return { alerts: [], file: null, doubts: clockDoubts(index) };

  const reply = await get(newest.url);
  const { alerts, doubts } = readWith((json) => mapWarnings(json, Date.now()))(
    reply
  );
  const isRecent = ageOf(newest.stamp) <= MAX_FILE_AGE;
  return {
    alerts,
    file: newest.stamp,
    doubts: [
      ...doubts,
      ...(isRecent ? [] : [`Old or unstamped file: ${newest.url}`]),
      ...[index, reply].flatMap(clockDoubts).slice(0, 1),
    ],
  };
};
