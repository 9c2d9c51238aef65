// One row of a warning file, whose areas are its group's.
import * as v from 'valibot';
import { HOUR, MINUTE } from '@config/durations';
import { OPEN_WARNING_SPAN } from '@config/limits';
import type { Bilingual, Level } from '@domain/model';
import { bareName } from '@domain/warnings/phenomena';
import { instant, optionalText } from './rows';

const word = v.pipe(optionalText, v.trim(), v.toLowerCase());
const time = v.nullish(
  v.pipe(
    v.string(),
    v.transform((text) => text || null),
    v.nullable(instant)
  ),
  null
);
const texts = v.fallback(
  v.union([
    v.object({ lt: optionalText, en: optionalText }),
    v.pipe(
      v.string(),
      v.transform((lt) => ({ lt, en: '' }))
    ),
  ]),
  { lt: '', en: '' }
);

/** Valibot would take a list for an object that has none of its keys. */
export const notList = v.custom<object>(
  (input) => !Array.isArray(input),
  'A list where an object is due'
);

const Content = v.object({
  phenomenon: v.nullish(v.pipe(v.string(), v.trim(), v.toLowerCase()), ''),
  severity: word,
  headline: texts,
  description: texts,
  instruction: texts,
});

const isBlank = ({ lt, en }: Bilingual) => `${lt}${en}`.trim() === '';

export const Placeholder = v.union([
  v.object({ response_type: v.object({ none: v.literal(true) }) }),
  v.pipe(
    notList,
    Content,
    v.check(
      ({ phenomenon, severity, headline, description, instruction }) =>
        phenomenon === 'none' ||
        (severity === 'minor' && isBlank(description)) ||
        (!phenomenon && [headline, description, instruction].every(isBlank))
    )
  ),
]);

export const AlertRow = v.pipe(
  notList,
  v.object({ ...Content.entries, t_from: time, t_to: time }),
  v.check(
    ({ t_from, t_to }) => (t_from ?? -Infinity) <= (t_to ?? Infinity),
    't_to is before t_from'
  )
);
type AlertRow = v.InferOutput<typeof AlertRow>;

export const LEVEL_OF_SEVERITY = new Map<string, Level>([
  ['moderate', 'yellow'],
  ['severe', 'orange'],
  ['extreme', 'red'],
]);

const levelOf = ({ severity, phenomenon }: AlertRow) =>
  LEVEL_OF_SEVERITY.get(severity) ??
  LEVEL_OF_SEVERITY.get(phenomenon.split('-')[0] ?? '') ??
  'yellow';

/** The feed ends its parts a second or a minute short: 11:59 means 12:00. */
const roundedEnd = (end: number) => {
  const minutes = Math.ceil(end / MINUTE);
  return (minutes % 60 === 59 ? minutes + 1 : minutes) * MINUTE;
};

export const mapRow = (row: AlertRow, category: string, readAt: number) => {
  const { t_from, t_to, headline, description, instruction } = row;
  // The clock on screen may be a minute behind, and must find it active.
  const startsAt = t_from ?? Math.min(readAt, t_to ?? readAt) - 2 * MINUTE;
  return {
    phenomenon: bareName(row.phenomenon || category),
    level: levelOf(row),
    startsAt,
    endsAt:
      t_to === null
        ? Math.max(readAt + OPEN_WARNING_SPAN, startsAt + HOUR)
        : roundedEnd(t_to),
    noStart: t_from === null,
    noEnd: t_to === null,
    headline,
    description,
    instruction,
  };
};

const Remains = v.fallback(
  v.object({
    phenomenon: word,
    t_from: v.fallback(instant, 0),
    t_to: v.fallback(instant, Infinity),
  }),
  { phenomenon: '', t_from: 0, t_to: Infinity }
);

/** How far an unreadable row could reach, by what can be read of it. */
export const reachOf = (row: unknown) => {
  const { phenomenon, t_from, t_to } = v.parse(Remains, row);
  return {
    phenomenon: bareName(phenomenon),
    // An end before the start is no better than none.
    endsAt: t_to < t_from ? t_from + OPEN_WARNING_SPAN : t_to,
  };
};
