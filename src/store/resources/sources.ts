// Every kind of fetched data: how it is got, checked, aged and bounded.
import { v5 as uuidOf } from 'uuid';
import * as v from 'valibot';
import { DAY, HOUR, MINUTE } from '@config/durations';
import type { ReportFailure } from '@domain/failure';
import * as model from '@domain/model';
import type { SummaryRequest } from '@domain/summary';
import { Bulletin, firstEnd, updateBulletin } from '@domain/warnings/bulletin';
import { isAhead } from '@domain/weather/age';
import { RequestFailure } from '@network/failure';
import { refuseOlder } from '@network/lhmt/warningFeed';
import type { Providers } from '@network/providers';
import { gatherReadings, withEarlier } from './gatherReadings';

interface Context<Value> extends Providers {
  previous: Value | undefined;
  /** For a fault that does not fail the whole fetch. */
  report: ReportFailure;
  /** For a source that `needsStations`. It throws their failure. */
  stations(): model.Station[];
}

export interface Source<Arg, Value> {
  id(arg: Arg): string;
  schema: v.GenericSchema<unknown, Value>;
  /** Older than this, it is fetched again. It stays on screen meanwhile. */
  maxAge: number;
  /** A value's own, shorter limit. */
  maxAgeOf?(value: Value, fetchedAt: number): number;
  /** The most entries kept, on disk and in memory. */
  limit: number;
  needsStations?(arg: Arg): boolean;
  fetch(arg: Arg, context: Context<Value>): Promise<Value>;
  /** What a reply makes of the known value. It throws to refuse the reply. */
  merge?(reply: Value, known: Value): Value;
}

const keyed = <Arg, Value>(source: Source<Arg, Value>) => source;

const single = <Value>(source: Omit<Source<null, Value>, 'id' | 'limit'>) =>
  keyed<null, Value>({ ...source, id: () => 'all', limit: 1 });

const perCode = <Value>(source: Omit<Source<string, Value>, 'id'>) =>
  keyed<string, Value>({ ...source, id: (code) => code });

/** An older reply never replaces a newer one, and nor does one from the future. */
const newerBy =
  <Field extends string>(field: Field) =>
  <Value extends Record<Field, number> | null>(reply: Value, known: Value) => {
    const rank = (time = 0) => (isAhead(time, Date.now()) ? 0 : time);
    return rank(known?.[field]) > rank(reply?.[field]) ? known : reply;
  };

const directory = <Row>(
  row: v.GenericSchema<unknown, Row>,
  load: (client: Providers['client']) => Promise<Row[]>
) =>
  single<Row[]>({
    schema: v.array(row),
    maxAge: 30 * DAY,
    fetch: (_, { client }) => load(client),
    merge: (rows, previous) => {
      // Half the towns or stations do not vanish: such a list is a broken one.
      if (rows.length < previous.length / 2)
        throw new RequestFailure(
          'unreadable',
          `${rows.length} rows, after ${previous.length}`
        );
      return rows;
    },
  });

const definitions = {
  places: directory(model.Place, async (client) => {
    const places = await client.places();
    if (!places.some(model.isLithuanian))
      throw new RequestFailure('unreadable', 'No place is in Lithuania');
    return places;
  }),
  stations: directory(model.Station, (client) => client.stations()),
  forecast: perCode({
    schema: model.ForecastSnapshot,
    maxAge: 30 * MINUTE,
    limit: 60,
    fetch: (code, { client }) => client.forecast(code),
    merge: newerBy('issuedAt'),
  }),
  readings: keyed<model.Place, model.StationReadings[]>({
    id: (place) => place.code,
    schema: v.array(model.StationReadings),
    maxAge: 10 * MINUTE,
    limit: 40,
    needsStations: model.isLithuanian,
    fetch: async (place, { stations, ...context }) =>
      model.isLithuanian(place)
        ? gatherReadings(place, stations(), context)
        : [],
    merge: withEarlier,
  }),
  warnings: single<Bulletin>({
    schema: Bulletin,
    maxAge: 10 * MINUTE,
    // What was read while a warning ran says nothing of the time after it.
    maxAgeOf: (bulletin, fetchedAt) =>
      firstEnd(bulletin, fetchedAt) - fetchedAt,
    fetch: async (_, { client, report }) => {
      const read = await client.warnings();
      if (read.doubts.length > 0)
        report('warnings', read.doubts.map(({ cause }) => cause).join('; '));
      return read;
    },
    merge: (read, known) => {
      refuseOlder(read, known);
      return updateBulletin(read, known, Date.now());
    },
  }),
  climateDay: keyed<{ station: string; date: string }, model.ClimateDay | null>(
    {
      id: ({ station, date }) => `${station}:${date}`,
      schema: v.nullable(model.ClimateDay),
      maxAge: Infinity,
      // A gap may be the provider's passing fault, and not the station's.
      maxAgeOf: (day) => (day ? Infinity : 6 * HOUR),
      limit: 500,
      fetch: ({ station, date }, { client }) =>
        client.climateDay(station, date),
    }
  ),
  waterStations: directory(model.WaterStation, (client) =>
    client.waterStations()
  ),
  waterReading: perCode({
    schema: v.nullable(model.WaterReading),
    maxAge: 30 * MINUTE,
    limit: 150,
    fetch: (code, { client }) => client.waterReading(code),
    merge: newerBy('time'),
  }),
  roadStations: directory(model.Station, (client) => client.roadStations()),
  roadReading: perCode({
    schema: v.nullable(model.RoadReading),
    maxAge: 10 * MINUTE,
    limit: 80,
    fetch: (code, { client }) => client.roadReading(code),
    merge: newerBy('time'),
  }),
  airQuality: perCode({
    schema: v.nullable(model.AirQuality),
    maxAge: HOUR,
    limit: 30,
    fetch: (code, { client }) => client.airQuality(code),
  }),
  uv: perCode({
    schema: v.nullable(model.UvForecast),
    maxAge: HOUR,
    limit: 30,
    fetch: (code, { client }) => client.uv(code),
  }),
  summary: keyed<SummaryRequest, string | null>({
    id: ({ snapshot: { placeCode, issuedAt }, ...rest }) =>
      [placeCode, issuedAt, uuidOf(JSON.stringify(rest), uuidOf.URL)].join(':'),
    schema: v.nullable(v.string()),
    maxAge: Infinity,
    limit: 30,
    fetch: async (
      { snapshot, warnings, language, warningsChecked, windUnit },
      { summary }
    ) =>
      summary?.summarise(snapshot, warnings, language, {
        warningsChecked,
        windUnit,
      }) ?? null,
  }),
};

export type Kind = keyof typeof definitions;
export type ArgOf<K extends Kind> = Parameters<
  (typeof definitions)[K]['id']
>[0];
export type ValueOf<K extends Kind> = v.InferOutput<
  (typeof definitions)[K]['schema']
>;

export const SOURCES: { [K in Kind]: Source<ArgOf<K>, ValueOf<K>> } =
  definitions;

export const keyOf = <K extends Kind>(kind: K, arg: ArgOf<K>) =>
  `${kind}:${SOURCES[kind].id(arg)}`;

/** No clearing takes it: offline, a known warning could not be had again. */
export const WARNINGS_KEY = keyOf('warnings', null);
