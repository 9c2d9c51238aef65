import axios from 'axios';
import { SECOND } from '@config/durations';
import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT } from '@config/limits';
import type { FailureKind } from '@domain/failure';
import { parseJson } from '@utils/json';
import { asError, failureOf, RequestFailure } from './failure';

export interface Reply {
  address: string;
  json: unknown;
  /** How far the host's clock is ahead of ours; NaN where it does not say. */
  clockGap: number;
}

interface Options {
  body?: object;
  headers?: Record<string, string>;
  /** Called for any answer, whatever it says. */
  onReply?(): void;
}

const TOO_LARGE = `Over ${MAX_RESPONSE_BYTES} bytes`;
const TOO_SLOW = `No answer in ${REQUEST_TIMEOUT / SECOND} s`;

const send = async (address: string, { body, headers }: Options) => {
  const controller = new AbortController();
  const sentAt = Date.now();
  let aborted: RequestFailure | undefined;
  const abort = (kind: FailureKind, cause: string) => {
    aborted = new RequestFailure(kind, cause, { address });
    controller.abort();
  };
  // Both limits are needed: iOS applies axios' own to silence alone, and
  // Android pauses this timer in the background.
  const timer = setTimeout(() => abort('timeout', TOO_SLOW), REQUEST_TIMEOUT);
  try {
    return await axios.request<string>({
      url: address,
      method: body ? 'POST' : 'GET',
      data: body,
      headers,
      responseType: 'text',
      validateStatus: null,
      signal: controller.signal,
      timeout: REQUEST_TIMEOUT,
      // XMLHttpRequest has no size limit, so the download is watched.
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > MAX_RESPONSE_BYTES)
          abort('unreadable', TOO_LARGE);
      },
    });
  } catch (error) {
    // Android reports its own time limit as a plain network error.
    const kind =
      Date.now() - sentAt >= REQUEST_TIMEOUT ? 'timeout' : 'unavailable';
    throw aborted ?? new RequestFailure(kind, String(error), { address });
  } finally {
    clearTimeout(timer);
  }
};

/** Retry-After is a count of seconds or a date. */
const pauseEnd = (retryAfter: string) => {
  const end = /^-?\d+$/.test(retryAfter)
    ? Date.now() + Number(retryAfter) * SECOND
    : Date.parse(retryAfter);
  return end > Date.now() ? end : undefined;
};

/** GETs JSON, or POSTs `body` for it. Every fault is a RequestFailure. */
export const requestJson = async (
  address: string,
  options: Options = {}
): Promise<Reply> => {
  const { status, headers, data } = await send(address, options);
  options.onReply?.();
  const failure = (kind: FailureKind, cause: string, pausedUntil?: number) =>
    new RequestFailure(kind, cause, { address, status, pausedUntil });

  if (status !== 200) {
    const pausedUntil = pauseEnd(String(headers['retry-after']));
    if (status === 429 || status === 403 || pausedUntil)
      throw failure('busy', 'Refused for now', pausedUntil);
    throw status === 404
      ? failure('notFound', 'Not found')
      : failure('unavailable', 'Unexpected status');
  }
  if (data.length > MAX_RESPONSE_BYTES) throw failure('unreadable', TOO_LARGE);
  const json = parseJson(data.trim());
  if (json === undefined)
    throw failure('unreadable', `Not JSON: ${data.trim().slice(0, 40)}`);
  const clockGap = Date.parse(String(headers.date)) - Date.now();
  return { address, json, clockGap };
};

/** Reads a reply with `map`, whose faults then carry the address. */
export const readWith =
  <T>(map: (json: unknown) => T) =>
  ({ address, json }: Reply) => {
    try {
      return map(json);
    } catch (error) {
      throw asError(failureOf(error, { address, status: 200 }));
    }
  };
