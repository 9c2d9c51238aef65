// The data model. Each shape is a schema, so stored copies can be checked.
// Times are epoch milliseconds; a measurement that is missing is null.
import * as v from 'valibot';
import { COMPASS } from '@utils/geo';

const measurement = v.nullable(v.number());
const located = {
  code: v.string(),
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
};

export const Place = v.object({
  ...located,
  municipality: v.string(),
  countryCode: v.string(),
  /** On a picked place: where it lies, if its municipality has another of its name. */
  namesake: v.optional(
    v.object({
      seat: v.string(),
      km: v.number(),
      direction: v.picklist(COMPASS),
    })
  ),
});
export type Place = v.InferOutput<typeof Place>;

export const Station = v.object({
  ...located,
  type: v.picklist(['meteo', 'road']),
});
export type Station = v.InferOutput<typeof Station>;

export const WaterStation = v.object({ ...located, waterBody: v.string() });
export type WaterStation = v.InferOutput<typeof WaterStation>;

/** One observed hour or one forecast step. `precip` ends at `time`. */
export const WeatherPoint = v.object({
  time: v.number(),
  airTemp: measurement,
  feelsLike: measurement,
  windSpeed: measurement,
  windGust: measurement,
  windDir: measurement,
  cloudCover: measurement,
  pressure: measurement,
  humidity: measurement,
  precip: measurement,
  conditionCode: v.nullable(v.string()),
});
export type WeatherPoint = v.InferOutput<typeof WeatherPoint>;

export const ForecastSnapshot = v.object({
  placeCode: v.string(),
  issuedAt: v.number(),
  points: v.array(WeatherPoint),
});
export type ForecastSnapshot = v.InferOutput<typeof ForecastSnapshot>;

/** A station's latest hours, oldest first, and its distance from a place. */
export const StationReadings = v.object({
  station: Station,
  km: v.number(),
  points: v.array(WeatherPoint),
});
export type StationReadings = v.InferOutput<typeof StationReadings>;

export const LEVELS = ['yellow', 'orange', 'red'] as const;
export type Level = (typeof LEVELS)[number];

export type Language = 'lt' | 'en';

export const Bilingual = v.object({ lt: v.string(), en: v.string() });
export type Bilingual = v.InferOutput<typeof Bilingual>;

export const period = { startsAt: v.number(), endsAt: v.number() };
export interface Period {
  startsAt: number;
  endsAt: number;
}

export const ClimateDay = v.object({
  date: v.string(),
  tMax: v.number(),
  tMin: v.number(),
  precip: v.number(),
  windMean: v.number(),
});
export type ClimateDay = v.InferOutput<typeof ClimateDay>;

export const WaterReading = v.object({
  time: v.number(),
  waterTemp: v.number(),
});
export type WaterReading = v.InferOutput<typeof WaterReading>;

export const RoadReading = v.object({
  time: v.number(),
  surfaceTemp: measurement,
  airTemp: measurement,
  surfaceState: v.nullable(
    v.picklist(['dry', 'damp', 'wet', 'snowy', 'icy', 'slush'])
  ),
});
export type RoadReading = v.InferOutput<typeof RoadReading>;

export const AirQuality = v.object({
  time: v.number(),
  index: v.number(),
  category: v.picklist(['good', 'moderate', 'poor', 'very_poor']),
});
export type AirQuality = v.InferOutput<typeof AirQuality>;

export const UvForecast = v.object({ date: v.string(), maxUv: v.number() });
export type UvForecast = v.InferOutput<typeof UvForecast>;

export interface RadarFrame {
  time: number;
  imageUri: string;
}

export type WindUnit = 'ms' | 'kmh';

export const isLithuanian = (place: Place) => place.countryCode === 'LT';
