import { Semaphore } from 'async-mutex';
import { DAY, MINUTE, SECOND } from '@config/durations';
import { delay } from '@utils/async';
import { asError, failureOf, RequestFailure } from './failure';
import type { Reply } from './http';

/** `bulk` is a list's many rows, which must not starve Home or warnings. */
export type Priority = 'urgent' | 'bulk';

export interface Pause {
  from: number;
  until: number;
}

/** Each host's pause. Kept on disk, it binds a cold background run too. */
export interface Pauses {
  get(host: string): Pause | undefined;
  set(host: string, pause: Pause): void;
}

// LHMT allows 180 requests a minute.
const PER_MINUTE: Record<Priority, number> = { urgent: 170, bulk: 120 };
const BULK_AT_ONCE = 3;
const FIRST_BACKOFF = 15 * SECOND;
const LONGEST_BACKOFF = 5 * MINUTE;
const LONGEST_PAUSE = DAY;

// A time ahead of now was noted before the clock was set back.
const isNowIn = (from: number, until: number) =>
  from <= Date.now() && Date.now() < until;

/** Paces one host's requests and shares those in flight. */
export const createRequestGate = (
  host: string,
  pauses: Pauses,
  request: (url: string) => Promise<Reply>
) => {
  const inFlight = new Map<string, Promise<Reply>>();
  const bulkLane = new Semaphore(BULK_AT_ONCE);
  let sentAt: number[] = [];
  let refusals = 0;

  const pauseEnd = () => {
    const pause = pauses.get(host);
    return pause && isNowIn(pause.from, pause.until) ? pause.until : undefined;
  };
  const beginPause = (askedUntil: number | undefined) => {
    const from = Date.now();
    const backoff = Math.min(FIRST_BACKOFF * 2 ** refusals++, LONGEST_BACKOFF);
    const until = Math.min(askedUntil ?? from + backoff, from + LONGEST_PAUSE);
    pauses.set(host, { from, until });
  };
  const hasRoom = (priority: Priority) => {
    sentAt = sentAt.filter((time) => isNowIn(time, time + MINUTE));
    return sentAt.length < PER_MINUTE[priority];
  };

  const send = async (url: string) => {
    const pausedUntil = pauseEnd();
    if (pausedUntil || !hasRoom('urgent'))
      throw new RequestFailure('busy', 'Held back', { pausedUntil });
    sentAt.push(Date.now());
    try {
      const reply = await request(url);
      if (!pauseEnd()) refusals = 0;
      return reply;
    } catch (error) {
      const failure = failureOf(error);
      if (failure.kind !== 'busy') throw error;
      if (!pauseEnd()) beginPause(failure.pausedUntil);
      throw asError({ ...failure, pausedUntil: pauseEnd() });
    }
  };

  const sendInTurn = (url: string) =>
    bulkLane.runExclusive(async () => {
      while (!hasRoom('bulk')) await delay(SECOND);
      return send(url);
    });

  return (url: string, priority: Priority = 'urgent') => {
    // An urgent request never joins one that may still be waiting its turn.
    const key = `${priority} ${url}`;
    const reply =
      inFlight.get(`urgent ${url}`) ??
      inFlight.get(key) ??
      (priority === 'bulk' ? sendInTurn(url) : send(url)).finally(() =>
        inFlight.delete(key)
      );
    if (!inFlight.has(`urgent ${url}`)) inFlight.set(key, reply);
    return reply;
  };
};
