import * as v from 'valibot';
import { Alert, Bulletin } from '@domain/warnings/bulletin';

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
  Bulletin,
  v.pipe(
    ReportV1,
    v.transform(({ warnings, complete }): Bulletin => ({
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
