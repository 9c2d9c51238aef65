import * as v from 'valibot';
import { parseInstant } from '@utils/clock';
import { RequestFailure } from '../failure';

export const instant = v.pipe(
  v.string(),
  v.transform(parseInstant),
  v.number()
);

/** A missing, mistyped or impossible measurement is null; its row stays. */
export const measurement = (least: number, most: number) =>
  v.fallback(
    v.nullable(v.pipe(v.number(), v.minValue(least), v.maxValue(most))),
    null
  );

export const optionalText = v.fallback(v.string(), '');

export const readEnvelope = <S extends v.GenericSchema>(
  schema: S,
  body: unknown
) => {
  const result = v.safeParse(schema, body);
  if (!result.success) throw new RequestFailure('unreadable');
  return result.output;
};

export const anyList = v.array(v.unknown());

/** The rows that fit the schema; a bad one never spoils the rest. */
export const goodRows = <S extends v.GenericSchema>(
  schema: S,
  rows: unknown[]
) =>
  rows.flatMap((row) => {
    const result = v.safeParse(schema, row);
    return result.success ? [result.output] : [];
  });

/** As `goodRows`, where having none means the response is broken. */
export const requireRows = <S extends v.GenericSchema>(
  schema: S,
  rows: unknown
) => {
  const good = goodRows(schema, readEnvelope(anyList, rows));
  if (good.length === 0) throw new RequestFailure('unreadable');
  return good;
};

export const lastPerKey = <T>(
  rows: T[],
  keyOf: (row: T) => string | number
) => [...new Map(rows.map((row) => [keyOf(row), row])).values()];
