import type { FailureKind } from '@domain/failure';

export class RequestFailure extends Error {
  constructor(readonly kind: FailureKind) {
    super(`Request failed: ${kind}`);
  }
}

export const failureKindOf = (error: unknown): FailureKind =>
  error instanceof RequestFailure ? error.kind : 'unreadable';

/** The provider answers 404 where it has no data, which is no fault. */
export const orIfNotFound = <T, F>(request: Promise<T>, fallback: F) =>
  request.catch((error: unknown) => {
    if (failureKindOf(error) === 'notFound') return fallback;
    throw error;
  });
