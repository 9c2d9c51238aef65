import * as v from 'valibot';
import type { Place, Station, WaterStation } from '@domain/model';
import { lastPerKey } from '@utils/lists';
import { readEnvelope } from '../failure';
import { anyList, optionalText, usableRows } from './rows';

const degrees = (limit: number) =>
  v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

const Located = v.object({
  // A code becomes a path segment, where dots alone would climb out of it.
  code: v.pipe(v.string(), v.regex(/\w/)),
  name: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.normalize()),
  coordinates: v.object({ latitude: degrees(90), longitude: degrees(180) }),
});

const Directory = v.pipe(anyList, v.nonEmpty('The list is empty'));
// A list is kept for a month, so one that is mostly unusable is refused.
const LEAST_USABLE_SHARE = 0.5;

const readLocated = <E extends v.ObjectEntries>(extra: E, body: unknown) =>
  lastPerKey(
    usableRows(
      v.intersect([Located, v.object(extra)]),
      readEnvelope(Directory, body),
      LEAST_USABLE_SHARE
    ),
    ({ code }) => code
  );

const position = ({
  code,
  name,
  coordinates,
}: v.InferOutput<typeof Located>) => ({
  code,
  name,
  lat: coordinates.latitude,
  lon: coordinates.longitude,
});

export const mapPlaces = (body: unknown): Place[] =>
  readLocated(
    { administrativeDivision: optionalText, countryCode: v.string() },
    body
  ).map((row) => ({
    ...position(row),
    municipality: row.administrativeDivision,
    countryCode: row.countryCode,
  }));

export const mapStations = (body: unknown): Station[] =>
  readLocated({}, body).map((row) => ({ ...position(row), type: 'meteo' }));

export const mapWaterStations = (body: unknown): WaterStation[] =>
  readLocated({ waterBody: optionalText }, body).map((row) => ({
    ...position(row),
    waterBody: row.waterBody,
  }));
