import { failureText } from '@domain/wording/failures';
import { failureOf, wasAttempted } from '@network/failure';
import type { Thunk } from '../state';
import { failureLogged } from './failuresSlice';

const MAX_CAUSE_LENGTH = 300;

/** The one reporter. What it keeps stays on the device unless the user shares it. */
export const reportFailure =
  (task: string, error: unknown): Thunk<void> =>
  (dispatch) => {
    const failure = failureOf(error);
    if (!wasAttempted(failure)) return;
    const { address, status } = failure;
    const cause = failure.cause.slice(0, MAX_CAUSE_LENGTH);
    dispatch(failureLogged({ at: Date.now(), task, address, status, cause }));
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
  (): Thunk<Promise<'shared' | 'copied' | null>> =>
  (dispatch, getState, { platform }) => {
    const text = [
      `Giedra ${platform.version()}`,
      ...getState().failures.log.map(
        (each) =>
          `${new Date(each.at).toISOString()} ${each.task}\n${failureText(each)}`
      ),
    ].join('\n\n');
    return dispatch(reporting('share', platform.share(text), null));
  };
