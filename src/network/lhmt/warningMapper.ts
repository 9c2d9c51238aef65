import * as v from 'valibot';
import type { Level, WarningReport } from '@domain/model';
import { areaCode, areaName } from '@domain/warnings/areas';
import { mergeAlerts, type Alert } from '@domain/warnings/merge';
import { bareName } from '@domain/warnings/phenomena';
import { RequestFailure } from '../failure';
import {
  anyList,
  goodRows,
  instant,
  lastPerKey,
  optionalText,
  readEnvelope,
} from './rows';

// A pattern, since React Native's URL class does not parse as browsers do.
const LHMT_FILE = /^https?:\/\/((?:[a-z0-9-]+\.)*meteo\.lt\/[\w./%?=&-]*)$/i;

/** The newest file's URL, or null where the index lists none. */
export const newestWarningFile = (index: unknown) => {
  const [newest] = readEnvelope(anyList, index);
  if (newest === undefined) return null;
  const address = typeof newest === 'string' && LHMT_FILE.exec(newest)?.[1];
  if (!address) throw new RequestFailure('unreadable');
  return `https://${address}`;
};

const texts = v.fallback(v.object({ lt: optionalText, en: optionalText }), {
  lt: '',
  en: '',
});

const NotAWarning = v.union([
  v.object({ response_type: v.object({ none: v.literal(true) }) }),
  v.object({ phenomenon: v.nullish(v.literal('')) }),
]);

const AlertRow = v.pipe(
  v.object({
    phenomenon: v.string(),
    severity: optionalText,
    t_from: instant,
    t_to: instant,
    headline: texts,
    description: texts,
    instruction: texts,
  }),
  v.check((row) => row.t_from <= row.t_to)
);

const Area = v.pipe(
  v.object({ id: optionalText, name: optionalText }),
  v.check(({ id, name }) => id !== '' || name !== '')
);
const AreaGroup = v.object({ areas: anyList, single_alerts: anyList });
const PhenomenonGroup = v.object({ area_groups: anyList });
const WarningFile = v.union([
  v.object({ phenomenon_groups: anyList }),
  // With nothing to warn of, the file may be an empty list.
  v.pipe(
    v.strictTuple([]),
    v.transform(() => ({ phenomenon_groups: [] }))
  ),
]);

const levelOf = (severity: string): Level => {
  const name = severity.trim().toLowerCase();
  if (name === 'extreme') return 'red';
  return name === 'severe' ? 'orange' : 'yellow';
};

const toAlert = (
  row: v.InferOutput<typeof AlertRow>,
  areas: Alert['areas']
): Alert => {
  const period = { startsAt: row.t_from, endsAt: row.t_to };
  return {
    ...period,
    phenomenon: bareName(row.phenomenon),
    headline: row.headline,
    level: levelOf(row.severity),
    areas,
    parts: [
      { ...period, description: row.description, instruction: row.instruction },
    ],
  };
};

export const mapWarnings = (body: unknown): WarningReport => {
  let complete = true;
  const read = <S extends v.GenericSchema>(schema: S, rows: unknown[]) => {
    const good = goodRows(schema, rows);
    if (good.length < rows.length) complete = false;
    return good;
  };

  const groups = read(
    PhenomenonGroup,
    readEnvelope(WarningFile, body).phenomenon_groups
  );
  const alerts = groups
    .flatMap((group) => read(AreaGroup, group.area_groups))
    .flatMap((group) => {
      const rows = read(
        AlertRow,
        group.single_alerts.filter((row) => !v.is(NotAWarning, row))
      );
      const areas = read(Area, group.areas).map(({ id, name }) => {
        const code = areaCode(id, name);
        return { code, name: name || (areaName(code) ?? id) };
      });
      if (rows.length > 0 && areas.length === 0) complete = false;
      return rows.map((row) =>
        toAlert(
          row,
          lastPerKey(areas, ({ code }) => code)
        )
      );
    });

  if (!complete && alerts.length === 0) throw new RequestFailure('unreadable');
  return { warnings: mergeAlerts(alerts), complete };
};
