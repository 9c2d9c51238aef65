// How a user record is stored: {"version": 1, "state": {...}}.
import * as v from 'valibot';
import { parseJson } from '@utils/json';

export type Fields = Record<string, unknown>;

export interface RecordFormat {
  schema: { entries: v.ObjectEntries };
  /** The first takes version 1 to 2, and so on. A state may be damaged. */
  migrations: ((state: Fields) => Fields)[];
}

const versionOf = ({ migrations }: RecordFormat) => migrations.length + 1;

const Envelope = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  state: v.fallback(v.record(v.string(), v.unknown()), {}),
});

export const encodeRecord = (state: object, format: RecordFormat) =>
  JSON.stringify({ version: versionOf(format), state });

export interface DecodedRecord {
  /** Every field and list row that could be read. */
  fields: Fields;
  condition: 'whole' | 'damaged' | 'newer';
}

export const decodeRecord = (
  text: string | null,
  format: RecordFormat
): DecodedRecord => {
  if (text === null) return { fields: {}, condition: 'whole' };
  const envelope = v.safeParse(Envelope, parseJson(text));
  if (!envelope.success) return { fields: {}, condition: 'damaged' };
  const { version } = envelope.output;
  const state = format.migrations
    .slice(version - 1)
    .reduce((older, migrate) => migrate(older), envelope.output.state);

  const fields: Fields = {};
  let whole = true;
  for (const [name, fieldSchema] of Object.entries(format.schema.entries)) {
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
  if (version > versionOf(format)) return { fields, condition: 'newer' };
  return { fields, condition: whole ? 'whole' : 'damaged' };
};
