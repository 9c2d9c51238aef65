import type { ReportFailure } from '@domain/failure';

let report: ReportFailure | undefined;

export const onFailure = (handler: ReportFailure) => {
  report = handler;
};

/** A `catch` for a step that the phone can go on without. */
export const reportedAs =
  <T>(task: string, fallback: T) =>
  (error: unknown) => {
    report?.(task, error);
    return fallback;
  };
