import { MINUTE } from '@config/durations';
import type { Failure, LoggedFailure } from '../failure';
import type { Formatter } from './formatter';

/** For whoever mends it. */
export const failureText = ({
  address,
  status,
  cause,
  count = 1,
}: Omit<LoggedFailure, 'at' | 'task'>) =>
  [address, status && `HTTP ${status}`, cause, count > 1 && `×${count}`]
    .filter(Boolean)
    .join(' · ');

/** Null unless LHMT has asked for a pause that still runs. */
export const pauseText = (
  failure: Failure | undefined,
  format: Formatter,
  now: number
) =>
  failure?.pausedUntil && failure.pausedUntil > now
    ? format.t('failure.paused', {
        time: format.start(
          Math.ceil(failure.pausedUntil / MINUTE) * MINUTE,
          now
        ),
      })
    : null;

/** For the user. */
export const failureReason = (
  failure: Failure,
  format: Formatter,
  now: number
) => pauseText(failure, format, now) ?? format.t(`failure.${failure.kind}`);
