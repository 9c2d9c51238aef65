import * as v from 'valibot';
import type { Failure, FailureKind } from '@domain/failure';

export class RequestFailure extends Error {
  readonly failure: Failure;

  constructor(kind: FailureKind, cause: string, details?: Partial<Failure>) {
    super(cause);
    this.failure = { ...details, kind, cause };
  }
}

/** Whatever was thrown, with the `known` details that it lacks. */
export const failureOf = (
  error: unknown,
  known?: Partial<Failure>
): Failure => ({
  ...known,
  ...(error instanceof RequestFailure
    ? error.failure
    : { kind: 'internal', cause: String(error) }),
});

export const asError = (failure: Failure) =>
  new RequestFailure(failure.kind, failure.cause, failure);

/** False where the app itself held the request back. */
export const wasAttempted = ({ kind, status }: Failure) =>
  kind !== 'offline' && (kind !== 'busy' || status !== undefined);

/** The provider answers 404 where it has no data, which is no fault. */
export const orIfNotFound = <T, F>(request: Promise<T>, fallback: F) =>
  request.catch((error: unknown) => {
    if (failureOf(error).kind === 'notFound') return fallback;
    throw error;
  });

export const describeIssue = (issue: v.BaseIssue<unknown>) =>
  [v.getDotPath(issue), issue.message].filter(Boolean).join(': ');

export const readEnvelope = <S extends v.GenericSchema>(
  schema: S,
  body: unknown
) => {
  const result = v.safeParse(schema, body);
  if (result.success) return result.output;
  throw new RequestFailure('unreadable', describeIssue(result.issues[0]));
};
