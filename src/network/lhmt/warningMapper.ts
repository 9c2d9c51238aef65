import * as v from 'valibot';
import { HOUR, MINUTE } from '@config/durations';
import { OPEN_WARNING_SPAN } from '@config/limits';
import type { Bilingual, Level } from '@domain/model';
import { areaCode, areaName, isPlaced } from '@domain/warnings/areas';
import { bareName } from '@domain/warnings/phenomena';
import type { Alert } from '@domain/warnings/bulletin';
import { readEnvelope } from '../failure';
import { anyList, instant, lastPerKey, optionalText, readRows } from './rows';

const list = v.nullish(anyList, []);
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

const Content = v.object({
  phenomenon: v.nullish(v.pipe(v.string(), v.trim(), v.toLowerCase()), ''),
  severity: word,
  headline: texts,
  description: texts,
  instruction: texts,
});

const isBlank = ({ lt, en }: Bilingual) => `${lt}${en}`.trim() === '';

const Placeholder = v.union([
  v.object({ response_type: v.object({ none: v.literal(true) }) }),
  v.pipe(
    Content,
    v.check(
      ({ phenomenon, severity, headline, description, instruction }) =>
        phenomenon === 'none' ||
        (severity === 'minor' && isBlank(description)) ||
        (!phenomenon && [headline, description, instruction].every(isBlank))
    )
  ),
]);

const AlertRow = v.pipe(
  v.object({ ...Content.entries, t_from: time, t_to: time }),
  v.check(
    ({ t_from, t_to }) => (t_from ?? -Infinity) <= (t_to ?? Infinity),
    't_to is before t_from'
  )
);
type AlertRow = v.InferOutput<typeof AlertRow>;

const Area = v.object({ id: optionalText, name: optionalText });
const AreaGroup = v.object({ areas: list, single_alerts: list });
const PhenomenonGroup = v.object({
  phenomenon_category: word,
  area_groups: list,
});
// Without this key, a reply is not known to be a warning file at all.
const WarningFile = v.object({ phenomenon_groups: v.nullable(anyList, []) });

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

const hoursOf = ({ t_from, t_to }: AlertRow, readAt: number) => {
  // The clock on screen may be a minute behind, and must find it active.
  const startsAt = t_from ?? Math.min(readAt, t_to ?? readAt) - 2 * MINUTE;
  return {
    startsAt,
    endsAt:
      t_to === null
        ? Math.max(readAt + OPEN_WARNING_SPAN, startsAt + HOUR)
        : roundedEnd(t_to),
    noStart: t_from === null,
    noEnd: t_to === null,
  };
};

const toArea = ({ id, name }: v.InferOutput<typeof Area>) => {
  const code = areaCode(id, name);
  return { code, name: name || (areaName(code) ?? id) };
};

/** `doubts` says what was not understood; the rest is still read. */
export const mapWarnings = (body: unknown, readAt: number) => {
  const alerts: Alert[] = [];
  const doubts: string[] = [];
  const read = <S extends v.GenericSchema>(schema: S, rows: unknown[]) => {
    const { good, issues } = readRows(schema, rows);
    doubts.push(...issues);
    return good;
  };

  // With nothing to warn of, the file may be an empty list.
  const groups = v.is(v.strictTuple([]), body)
    ? []
    : readEnvelope(WarningFile, body).phenomenon_groups;
  for (const group of read(PhenomenonGroup, groups)) {
    for (const { areas, single_alerts } of read(AreaGroup, group.area_groups)) {
      const rows = single_alerts.filter((row) => !v.is(Placeholder, row));
      for (const row of read(AlertRow, rows)) {
        alerts.push({
          ...hoursOf(row, readAt),
          phenomenon: bareName(row.phenomenon || group.phenomenon_category),
          level: levelOf(row),
          areas: lastPerKey(read(Area, areas).map(toArea), ({ code }) => code),
          headline: row.headline,
          description: row.description,
          instruction: row.instruction,
        });
      }
    }
  }

  const unplaced = alerts
    .filter((alert) => alert.endsAt > readAt && !isPlaced(alert))
    .map(({ areas }) => areas.map(({ name }) => name).join(', '))
    .map((names) => `Unknown area in: ${names || '(none listed)'}`);
  return { alerts, doubts: [...doubts, ...unplaced] };
};
