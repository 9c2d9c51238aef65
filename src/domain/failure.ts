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
});
export type LoggedFailure = v.InferOutput<typeof LoggedFailure>;

export type ReportFailure = (task: string, error: unknown) => void;
