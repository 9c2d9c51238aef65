import * as v from 'valibot';
import { areaCode, areaName, isPlaced } from '@domain/warnings/areas';
import type { Alert, Doubt } from '@domain/warnings/bulletin';
import { isPresent, lastPerKey } from '@utils/lists';
import { describeIssue, readEnvelope, RequestFailure } from '../failure';
import { anyList, optionalText, readRows } from './rows';
import { AlertRow, mapRow, notList, Placeholder, reachOf } from './warningRow';

// Lithuania has 72 areas, and a stormy day has tens of rows.
const MAX_AREAS = 200;
const MAX_ROWS = 2000;
/** In characters, once each row has its own copy of its group's areas. */
const MAX_SIZE = 2_000_000;

const isFilled = (value: unknown) => Array.isArray(value) && value.length > 0;

/** A missing list is an empty one, unless it seems to have another name now. */
const holding = <Holder extends object>(
  key: keyof Holder & string,
  beside?: string
) =>
  v.check<Holder, string>(
    (holder) =>
      isPresent(holder[key]) ||
      Object.entries(holder).every(
        ([name, value]) => name === beside || !isFilled(value)
      ),
    `No ${key}, but a list under another name`
  );

const AreaGroup = v.pipe(
  notList,
  v.looseObject({
    areas: v.nullish(anyList, []),
    single_alerts: v.nullish(anyList),
  }),
  holding('single_alerts', 'areas')
);
const PhenomenonGroup = v.pipe(
  notList,
  v.looseObject({
    phenomenon_category: optionalText,
    area_groups: v.nullish(anyList),
  }),
  holding('area_groups')
);
// Without this key, a reply is not known to be a warning file at all.
const WarningFile = v.pipe(
  v.looseObject({ phenomenon_groups: v.nullable(anyList) }),
  holding('phenomenon_groups')
);

const Area = v.fallback(v.object({ id: optionalText, name: optionalText }), {
  id: '',
  name: '',
});

export const mapArea = (area: unknown) => {
  const { id, name } = v.parse(Area, area);
  const code = areaCode(id, name);
  return { code, name: name || (areaName(code) ?? id) };
};

const refuseOversized = (groups: { areas: unknown[]; rows: unknown[] }[]) => {
  let [count, size] = [0, 0];
  for (const { areas, rows } of groups) {
    count += rows.length;
    size += JSON.stringify(rows).length;
    size += JSON.stringify(areas).length * rows.length;
    if (areas.length > MAX_AREAS || count > MAX_ROWS || size > MAX_SIZE)
      throw new RequestFailure(
        'unreadable',
        `Over ${MAX_AREAS} areas, ${MAX_ROWS} rows or ${MAX_SIZE} characters`
      );
  }
};

/** `doubts` says what was not understood; the rest is still read. */
export const mapWarnings = (body: unknown, readAt: number) => {
  const alerts: Alert[] = [];
  const doubts: Doubt[] = [];
  const read = <S extends v.GenericSchema>(
    schema: S,
    rows?: unknown[] | null
  ) => {
    const { good, issues } = readRows(schema, rows ?? []);
    for (const cause of issues) doubts.push({ cause });
    return good;
  };

  // With nothing to warn of, the file may be an empty list.
  const phenomena = v.is(v.strictTuple([]), body)
    ? []
    : readEnvelope(WarningFile, body).phenomenon_groups;
  const groups = read(PhenomenonGroup, phenomena)
    .flatMap(({ phenomenon_category: category, area_groups }) =>
      read(AreaGroup, area_groups).map(({ areas, single_alerts }) => ({
        category,
        areas,
        rows: (single_alerts ?? []).filter((row) => !v.is(Placeholder, row)),
      }))
    )
    .filter(({ rows }) => rows.length > 0);
  refuseOversized(groups);

  for (const group of groups) {
    const areas = lastPerKey(group.areas.map(mapArea), ({ code }) => code);
    const placed = isPlaced({ areas });
    const names = areas.map(({ name }) => name).join(', ') || '(none listed)';
    for (const raw of group.rows) {
      const row = v.safeParse(AlertRow, raw);
      const alert = row.success && mapRow(row.output, group.category, readAt);
      if (alert) alerts.push({ ...alert, areas });
      const { phenomenon, endsAt } = alert || reachOf(raw);
      if ((alert && placed) || endsAt <= readAt) continue;
      const cause = row.success
        ? `Unknown area in: ${names}`
        : describeIssue(row.issues[0]);
      doubts.push({ cause, phenomenon, ...(placed && { areas }) });
    }
  }
  return { alerts, doubts: lastPerKey(doubts, JSON.stringify) };
};
