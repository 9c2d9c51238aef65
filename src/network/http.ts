import axios from 'axios';
import { SECOND } from '@config/durations';
import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT } from '@config/limits';
import { parseJson } from '@utils/json';
import { RequestFailure } from './failure';

export class Throttled extends RequestFailure {
  constructor(readonly retryAfter: number | null) {
    super('busy');
  }
}

const send = async (url: string, body: object | undefined) => {
  const controller = new AbortController();
  let failure = new RequestFailure('unavailable');
  const abort = (kind: 'timeout' | 'unreadable') => {
    failure = new RequestFailure(kind);
    controller.abort();
  };
  // Both limits are needed: iOS applies axios' own to silence alone, and
  // Android pauses this timer in the background.
  const timer = setTimeout(() => abort('timeout'), REQUEST_TIMEOUT);
  try {
    return await axios.request<string>({
      url,
      method: body ? 'POST' : 'GET',
      data: body,
      responseType: 'text',
      validateStatus: null,
      signal: controller.signal,
      timeout: REQUEST_TIMEOUT,
      transitional: { clarifyTimeoutError: true },
      // XMLHttpRequest has no size limit, so the download is watched.
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) abort('unreadable');
      },
    });
  } catch (error) {
    const timedOut = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
    throw timedOut ? new RequestFailure('timeout') : failure;
  } finally {
    clearTimeout(timer);
  }
};

/** GETs JSON, or POSTs `body` for it. Every fault is a RequestFailure. */
export const requestJson = async (
  url: string,
  body?: object
): Promise<unknown> => {
  const { status, headers, data } = await send(url, body);
  if (status === 429 || status === 403) {
    const seconds = Number(headers['retry-after']);
    throw new Throttled(seconds > 0 ? seconds * SECOND : null);
  }
  if (status === 404) throw new RequestFailure('notFound');
  if (status !== 200) throw new RequestFailure('unavailable');
  if (data.length > MAX_RESPONSE_BYTES) throw new RequestFailure('unreadable');
  const json = parseJson(data.trim());
  if (json === undefined) throw new RequestFailure('unreadable');
  return json;
};
