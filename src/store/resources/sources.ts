// Every kind of fetched data: how it is got, checked, aged and bounded.
import { v5 as uuidOf } from 'uuid';
import * as v from 'valibot';
import { DAY, HOUR, MINUTE } from '@config/durations';
import * as model from '@domain/model';
import { inForce } from '@domain/warnings/status';
import { keepIds } from '@domain/warnings/merge';
import { RequestFailure } from '@network/failure';
import type { Providers } from '@network/providers';
import { gatherReadings } from './gatherReadings';

interface Context<Value> extends Providers {
  previous: Value | undefined;
  loadStations(): Promise<model.Station[]>;
}

export interface Source<Arg, Value> {
  id(arg: Arg): string;
  schema: v.GenericSchema<unknown, Value>;
  /** Older than this, it is fetched again. It stays on screen meanwhile. */
  maxAge: number;
  /** Takes the place of `maxAge` while the value is null. */
  maxAgeOfNull?: number;
  /** The most entries kept on disk. */
  limit: number;
  fetch(arg: Arg, context: Context<Value>): Promise<Value>;
}

const single = <Value>(
  source: Omit<Source<null, Value>, 'id' | 'limit'>
): Source<null, Value> => ({
  ...source,
  id: () => 'all',
  limit: 1,
});

const perCode = <Value>(
  source: Omit<Source<string, Value>, 'id'>
): Source<string, Value> => ({
  ...source,
  id: (code) => code,
});

const keyed = <Arg, Value>(source: Source<Arg, Value>) => source;

export interface SummaryRequest {
  snapshot: model.ForecastSnapshot;
  warnings: model.Warning[];
  language: model.Language;
}

const directory = <Row>(
  row: v.GenericSchema<unknown, Row>,
  load: (client: Providers['client']) => Promise<Row[]>
) =>
  single<Row[]>({
    schema: v.array(row),
    maxAge: 30 * DAY,
    fetch: async (_, { client, previous = [] }) => {
      const rows = await load(client);
      // Half the towns or stations do not vanish: such a list is a broken one.
      if (rows.length < previous.length / 2)
        throw new RequestFailure('unreadable');
      return rows;
    },
  });

const definitions = {
  places: directory(model.Place, async (client) => {
    const places = await client.places();
    if (!places.some(model.isLithuanian))
      throw new RequestFailure('unreadable');
    return places;
  }),
  stations: directory(model.Station, (client) => client.stations()),
  forecast: perCode({
    schema: model.ForecastSnapshot,
    maxAge: 30 * MINUTE,
    limit: 60,
    fetch: (code, { client }) => client.forecast(code),
  }),
  readings: keyed<model.Place, model.StationReadings[]>({
    id: (place) => place.code,
    schema: v.array(model.StationReadings),
    maxAge: 10 * MINUTE,
    limit: 40,
    fetch: async (place, { client, previous, loadStations }) =>
      model.isLithuanian(place)
        ? gatherReadings(place, await loadStations(), client, previous)
        : [],
  }),
  warnings: single({
    schema: model.WarningReport,
    maxAge: 10 * MINUTE,
    fetch: async (_, { client, previous }): Promise<model.WarningReport> => {
      const known = previous?.warnings ?? [];
      const { warnings, complete } = await client.warnings();
      const current = keepIds(warnings, known);
      // A warning missing from a partly unreadable file may still stand.
      const unconfirmed = inForce(complete ? [] : known, Date.now()).filter(
        ({ id }) => !current.some((warning) => warning.id === id)
      );
      return { warnings: [...current, ...unconfirmed], complete };
    },
  }),
  climateDay: keyed<{ station: string; date: string }, model.ClimateDay | null>(
    {
      id: ({ station, date }) => `${station}:${date}`,
      schema: v.nullable(model.ClimateDay),
      maxAge: Infinity,
      // A gap may be the provider's passing fault, and not the station's.
      maxAgeOfNull: 6 * HOUR,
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
  }),
  roadStations: directory(model.Station, (client) => client.roadStations()),
  roadReading: perCode({
    schema: v.nullable(model.RoadReading),
    maxAge: 10 * MINUTE,
    limit: 80,
    fetch: (code, { client }) => client.roadReading(code),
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
    id: ({ snapshot: { placeCode, issuedAt }, language, warnings }) =>
      [
        placeCode,
        issuedAt,
        language,
        uuidOf(JSON.stringify(warnings), uuidOf.URL),
      ].join(':'),
    schema: v.nullable(v.string()),
    maxAge: Infinity,
    limit: 30,
    fetch: async ({ snapshot, warnings, language }, { summary }) =>
      summary?.summarise(snapshot, warnings, language) ?? null,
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
