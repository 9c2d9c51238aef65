// How a user record is stored: {"version": 1, "state": {...}}.
import * as v from 'valibot';
import { parseJson } from '@utils/json';

export const FORMAT_VERSION = 1;

const Envelope = v.object({
  version: v.pipe(v.number(), v.minValue(1)),
  state: v.record(v.string(), v.unknown()),
});

export const encodeRecord = (state: object) =>
  JSON.stringify({ version: FORMAT_VERSION, state });

export interface DecodedRecord {
  /** Every field and list row that could be read. */
  fields: Record<string, unknown>;
  condition: 'whole' | 'damaged' | 'newer';
}

export const decodeRecord = (
  text: string | null,
  schema: v.ObjectEntries
): DecodedRecord => {
  if (text === null) return { fields: {}, condition: 'whole' };
  const stored = parseJson(text);
  const isNewer = v.is(
    v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) }),
    stored
  );
  const state = v.is(Envelope, stored) ? stored.state : {};

  const fields: Record<string, unknown> = {};
  let whole = true;
  for (const [name, fieldSchema] of Object.entries(schema)) {
    const value = state[name];
    if (v.safeParse(fieldSchema, value).success) {
      fields[name] = value;
      continue;
    }
    whole = false;
    const rows =
      Array.isArray(value) && value.filter((row) => v.is(fieldSchema, [row]));
    if (rows && v.is(fieldSchema, rows)) fields[name] = rows;
  }
  if (isNewer) return { fields, condition: 'newer' };
  return { fields, condition: whole ? 'whole' : 'damaged' };
};
