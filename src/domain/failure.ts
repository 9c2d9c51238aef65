import * as v from 'valibot';

/** Only the device decides `offline`. `internal` is the app's own fault. */
export type FailureKind =
  | 'offline'
  | 'timeout'
  | 'busy'
  | 'notFound'
  | 'unavailable'
  | 'unreadable'
  | 'internal';

/** Why something could not be done. */
export interface Failure {
  kind: FailureKind;
  /** In English, for whoever mends it. */
  cause: string;
  address?: string;
  status?: number;
  /** The host has asked to be left alone until then. */
  pausedUntil?: number;
}

export const LoggedFailure = v.object({
  at: v.number(),
  /** What was being done, such as "forecast" or "save settings". */
  task: v.string(),
  cause: v.string(),
  address: v.optional(v.string()),
  status: v.optional(v.number()),
  count: v.optional(v.number()),
});
export type LoggedFailure = v.InferOutput<typeof LoggedFailure>;

// In an address or in a key of the cache.
const PLACE_OR_STATION = /((?:places|stations)\/|cache:\w+:)[^\s/:]+/g;

const blanked = (text: string) =>
  text.replace(PLACE_OR_STATION, '$1…').replace(/\/[\d-]{10}$/, '/…');

/** Without what may place the user. A query may hold a key, and a quoted reply a name. */
const anonymous = (failure: LoggedFailure): LoggedFailure => ({
  ...failure,
  address: failure.address && blanked(failure.address.replace(/\?.*/, '')),
  cause: blanked(failure.cause).replace(
    /(Not JSON)[^]*| but received [^]*/,
    '$1'
  ),
});

/** Newest first. Repeats of a kind are one entry, so that they push out no other. */
export const withFailure = (log: LoggedFailure[], failure: LoggedFailure) => {
  const entry = anonymous(failure);
  const isRepeat = ({ task, address, status, cause }: LoggedFailure) =>
    task === entry.task &&
    address === entry.address &&
    status === entry.status &&
    cause === entry.cause;
  const count = (log.find(isRepeat)?.count ?? 0) + 1;
  return [{ ...entry, count }, ...log.filter((each) => !isRepeat(each))];
};

export type ReportFailure = (task: string, error: unknown) => void;
