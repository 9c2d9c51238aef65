// What a raw reply holds that the app's mappers passed over.
import traitTable from '@assets/data/stationTraits.json';
import { isLithuanian } from '@domain/model';
import { municipalityOf } from '@domain/places/municipalities';
import { isPlaced } from '@domain/warnings/areas';
import { knownPhenomenon } from '@domain/warnings/phenomena';
import { conditionOf } from '@domain/weather/conditions';
import { mapArea } from '@network/lhmt/warningMapper';
import { LEVEL_OF_SEVERITY } from '@network/lhmt/warningRow';
import { parseInstant } from '@utils/clock';
import { isPresent, unique } from '@utils/lists';

const WEATHER_FIELDS = {
  airTemperature: 'airTemp',
  feelsLikeTemperature: 'feelsLike',
  windSpeed: 'windSpeed',
  windGust: 'windGust',
  windDirection: 'windDir',
  cloudCover: 'cloudCover',
  seaLevelPressure: 'pressure',
  relativeHumidity: 'humidity',
  conditionCode: 'conditionCode',
};

const listing = (what, values) =>
  values.length > 0
    ? [
        `${what} ${unique(values.map((each) => JSON.stringify(each)))
          .slice(0, 10)
          .join(', ')}`,
      ]
    : [];

export const listFindings = (rows, mapped) => {
  const codes = new Set(mapped.map(({ code }) => code));
  const dropped = rows.filter((row) => !codes.has(row?.code));
  return listing(`${dropped.length} unread rows, such as`, dropped.slice(0, 1));
};

export const placeFindings = (places) =>
  listing(
    'unknown municipality',
    places
      .filter((place) => isLithuanian(place) && !municipalityOf(place))
      .map(({ municipality }) => municipality)
  );

export const stationFindings = (stations) =>
  listing(
    'new station',
    stations
      .map(({ code }) => code)
      .filter((code) => !traitTable.some((traits) => traits.code === code))
  );

export const weatherFindings = (rows, points, timeField, precipField) => {
  const pointOf = (row) =>
    points.find(({ time }) => time === parseInstant(String(row?.[timeField])));
  const read = rows.filter(pointOf);
  const fields = Object.entries({ ...WEATHER_FIELDS, [precipField]: 'precip' });
  return [
    ...(rows.length === 0 ? ['no rows'] : []),
    ...listing(
      `unread ${timeField}`,
      rows.filter((row) => !pointOf(row)).map((row) => row?.[timeField] ?? null)
    ),
    ...listing(
      'missing field',
      fields
        .map(([raw]) => raw)
        .filter((raw) => read.length > 0 && !read.some((row) => raw in row))
    ),
    ...fields.flatMap(([raw, own]) =>
      listing(
        `unread ${raw}`,
        read
          .filter((row) => isPresent(row[raw]) && pointOf(row)[own] === null)
          .map((row) => row[raw])
      )
    ),
    ...listing(
      'unknown condition code',
      points
        .map(({ conditionCode }) => conditionCode)
        .filter((code) => code && !conditionOf(code))
    ),
  ];
};

export const waterFindings = (rows, reading) => {
  const given = rows.map((row) => row?.waterTemperature).filter(isPresent);
  if (
    rows.length > 0 &&
    rows.every((row) => row?.waterTemperature === undefined)
  )
    return ['missing field "waterTemperature"'];
  return reading ? [] : listing('unread waterTemperature', given);
};

// prettier-ignore
const WARNING_KEYS = [
  'phenomenon_groups', 'phenomenon_category', 'area_groups', 'areas', 'id', 'name',
  'single_alerts', 'phenomenon', 'severity', 't_from', 't_to', 'headline',
  'description', 'instruction', 'lt', 'en', 'response_type', 'none',
];

const keysIn = (value) =>
  value && typeof value === 'object'
    ? [
        ...(Array.isArray(value) ? [] : Object.keys(value)),
        ...Object.values(value).flatMap(keysIn),
      ]
    : [];

export const warningFindings = (file, { alerts, doubts }) => {
  const groups = (file?.phenomenon_groups ?? []).flatMap(
    (group) => group?.area_groups ?? []
  );
  const severities = groups
    .flatMap((group) => group?.single_alerts ?? [])
    .filter(
      (row) =>
        row?.phenomenon && row.phenomenon !== 'none' && !row.response_type?.none
    )
    .map(({ severity }) => severity ?? null);
  return [
    ...(alerts.length === 0 ? ['not proven, as no real warning was read'] : []),
    ...unique(doubts.map(({ cause }) => cause)),
    ...listing(
      'unknown key',
      keysIn(file).filter((key) => !WARNING_KEYS.includes(key))
    ),
    ...listing(
      'unknown area',
      groups
        .flatMap((group) => group?.areas ?? [])
        .map(mapArea)
        .filter((area) => !isPlaced({ areas: [area] }))
        .map(({ name }) => name)
    ),
    ...listing(
      'unknown phenomenon',
      alerts
        .map(({ phenomenon }) => phenomenon)
        .filter((name) => !knownPhenomenon(name))
    ),
    ...listing(
      'unknown severity',
      severities.filter(
        (name) =>
          ![...LEVEL_OF_SEVERITY.keys(), 'minor'].includes(
            String(name).toLowerCase()
          )
      )
    ),
  ];
};
