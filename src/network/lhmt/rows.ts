import * as v from 'valibot';
import { parseInstant } from '@utils/clock';
import { describeIssue, readEnvelope, RequestFailure } from '../failure';

export const instant = v.pipe(
  v.string(),
  v.transform(parseInstant),
  v.number('Not a time')
);

/** A missing, mistyped or impossible measurement is null; its row stays. */
export const measurement = (least: number, most: number) =>
  v.fallback(
    v.nullable(v.pipe(v.number(), v.minValue(least), v.maxValue(most))),
    null
  );

export const optionalText = v.fallback(v.string(), '');

export const anyList = v.array(v.unknown());

/** The rows that fit the schema, and what is wrong with each of the others. */
export const readRows = <S extends v.GenericSchema>(
  schema: S,
  rows: unknown[]
) => {
  const good: v.InferOutput<S>[] = [];
  const issues: string[] = [];
  for (const row of rows) {
    const result = v.safeParse(schema, row);
    if (result.success) good.push(result.output);
    else issues.push(describeIssue(result.issues[0]));
  }
  return { good, issues };
};

/** A bad row never spoils the rest, unless no more than `leastShare` is left. */
export const usableRows = <S extends v.GenericSchema>(
  schema: S,
  list: unknown,
  leastShare = 0
) => {
  const rows = readEnvelope(anyList, list);
  const { good, issues } = readRows(schema, rows);
  if (issues.length > 0 && good.length <= rows.length * leastShare) {
    throw new RequestFailure(
      'unreadable',
      `${issues.length} of ${rows.length} rows: ${issues[0]}`
    );
  }
  return good;
};
