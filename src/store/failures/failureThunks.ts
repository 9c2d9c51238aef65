import { failureText } from '@domain/wording/failures';
import { failureOf, wasAttempted } from '@network/failure';
import type { Thunk } from '../state';
import { failureLogged } from './failuresSlice';

const MAX_CAUSE_LENGTH = 300;

/** The one reporter. What it keeps stays on the device unless the user shares it. */
export const reportFailure =
  (task: string, error: unknown): Thunk<void> =>
  (dispatch, getState) => {
    const failure = failureOf(error);
    if (!wasAttempted(failure)) return;
    // Even the nearest place says where the user is, and a query may hold a key.
    const here = getState().myLocation.last?.place.code;
    const address = failure.address
      ?.replace(`/places/${here}/`, '/places/…/')
      .replace(/\?.*/, '');
    dispatch(
      failureLogged({
        at: Date.now(),
        task,
        address,
        status: failure.status,
        cause: failure.cause.slice(0, MAX_CAUSE_LENGTH),
      })
    );
  };

/** The result of `attempt`, or `fallback` once its failure has been reported. */
export const reporting =
  <T, const F>(
    task: string,
    attempt: Promise<T>,
    fallback: F
  ): Thunk<Promise<T | F>> =>
  (dispatch) =>
    attempt.catch((error: unknown) => {
      dispatch(reportFailure(task, error));
      return fallback;
    });

export const shareFailures =
  (): Thunk =>
  async (dispatch, getState, { platform }) => {
    const text = [
      `Giedra ${platform.version()}`,
      ...getState().failures.log.map(
        (each) =>
          `${new Date(each.at).toISOString()} ${each.task}\n${failureText(each)}`
      ),
    ].join('\n\n');
    await dispatch(reporting('share', platform.share(text), undefined));
  };
