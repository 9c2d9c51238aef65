import { Semaphore } from 'async-mutex';
import { MINUTE, SECOND } from '@config/durations';
import { delay } from '@utils/async';
import { RequestFailure } from './failure';
import { requestJson, Throttled } from './http';

/** `bulk` is a list's many rows, which must not starve Home or warnings. */
export type Priority = 'urgent' | 'bulk';

// LHMT allows 180 requests a minute.
const PER_MINUTE: Record<Priority, number> = { urgent: 170, bulk: 120 };
const BULK_AT_ONCE = 3;
const FIRST_BACKOFF = 15 * SECOND;
const LONGEST_BACKOFF = 5 * MINUTE;

/** Paces one host's requests and shares those in flight. */
export const createRequestGate = () => {
  const inFlight = new Map<string, Promise<unknown>>();
  const bulkLane = new Semaphore(BULK_AT_ONCE);
  let sentAt: number[] = [];
  let backoff = { from: 0, length: 0, refusals: 0 };

  // A time ahead of now was noted before the clock was set back.
  const isWithin = (time: number, span: number) =>
    time <= Date.now() && Date.now() - time < span;
  const isBackingOff = () => isWithin(backoff.from, backoff.length);
  const hasRoom = (priority: Priority) => {
    sentAt = sentAt.filter((time) => isWithin(time, MINUTE));
    return sentAt.length < PER_MINUTE[priority];
  };

  const send = async (url: string) => {
    if (isBackingOff() || !hasRoom('urgent')) throw new RequestFailure('busy');
    sentAt.push(Date.now());
    try {
      const body = await requestJson(url);
      if (!isBackingOff()) backoff.refusals = 0;
      return body;
    } catch (error) {
      if (error instanceof Throttled && !isBackingOff()) {
        const length =
          error.retryAfter ?? FIRST_BACKOFF * 2 ** backoff.refusals;
        backoff = {
          from: Date.now(),
          length: Math.min(length, LONGEST_BACKOFF),
          refusals: backoff.refusals + 1,
        };
      }
      throw error;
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
    const request =
      inFlight.get(`urgent ${url}`) ??
      inFlight.get(key) ??
      (priority === 'bulk' ? sendInTurn(url) : send(url)).finally(() =>
        inFlight.delete(key)
      );
    if (!inFlight.has(`urgent ${url}`)) inFlight.set(key, request);
    return request;
  };
};
