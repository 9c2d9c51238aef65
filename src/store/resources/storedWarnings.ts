import * as v from 'valibot';
import { Alert, WarningReport } from '@domain/warnings/report';

const ReportV1 = v.object({
  warnings: v.array(
    v.object({
      ...v.pick(Alert, ['phenomenon', 'level', 'areas', 'headline']).entries,
      parts: v.array(
        v.pick(Alert, ['startsAt', 'endsAt', 'description', 'instruction'])
      ),
    })
  ),
  complete: v.boolean(),
});

/** Known warnings outlast an upgrade, so the first format is still read. */
export const StoredWarnings = v.union([
  WarningReport,
  v.pipe(
    ReportV1,
    v.transform(({ warnings, complete }): WarningReport => ({
      alerts: warnings.flatMap(({ parts, ...shared }) =>
        parts.map((part) => ({
          ...shared,
          ...part,
          noStart: false,
          noEnd: false,
        }))
      ),
      file: null,
      doubts: complete ? [] : ['A row was unreadable'],
    }))
  ),
]);
