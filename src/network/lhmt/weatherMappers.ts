import * as v from 'valibot';
import type {
  ForecastSnapshot,
  WaterReading,
  WeatherPoint,
} from '@domain/model';
import { lastPerKey, sortBy } from '@utils/lists';
import { readEnvelope, RequestFailure } from '../failure';
import { anyList, instant, measurement, readRows, usableRows } from './rows';

const temperature = measurement(-90, 70);
const speed = measurement(0, 120);
const percent = measurement(0, 100);
const precipitation = measurement(0, 1000);

const Measurements = v.object({
  airTemperature: temperature,
  feelsLikeTemperature: temperature,
  windSpeed: speed,
  windGust: speed,
  windDirection: measurement(0, 360),
  cloudCover: percent,
  seaLevelPressure: measurement(850, 1100),
  relativeHumidity: percent,
  conditionCode: v.fallback(v.nullable(v.string()), null),
});

const toPoint = (
  row: v.InferOutput<typeof Measurements>,
  time: number,
  precip: number | null
): WeatherPoint => ({
  time,
  airTemp: row.airTemperature,
  feelsLike: row.feelsLikeTemperature,
  windSpeed: row.windSpeed,
  windGust: row.windGust,
  windDir: row.windDirection,
  cloudCover: row.cloudCover,
  pressure: row.seaLevelPressure,
  humidity: row.relativeHumidity,
  precip,
  conditionCode: row.conditionCode,
});

const oldestFirst = <T extends { time: number }>(rows: T[]) =>
  sortBy(
    lastPerKey(rows, ({ time }) => time),
    ({ time }) => time
  );

const ForecastRow = v.object({
  ...Measurements.entries,
  forecastTimeUtc: instant,
  totalPrecipitation: precipitation,
});

const Forecast = v.object({
  forecastCreationTimeUtc: v.fallback(v.nullable(instant), null),
  forecastTimestamps: anyList,
});

export const mapForecast = (
  body: unknown,
  placeCode: string
): ForecastSnapshot => {
  const envelope = readEnvelope(Forecast, body);
  const points = oldestFirst(
    usableRows(ForecastRow, envelope.forecastTimestamps).map((row) =>
      toPoint(row, row.forecastTimeUtc, row.totalPrecipitation)
    )
  );
  // A forecast of nothing but nulls must not replace a good one.
  const first = points.find(({ airTemp }) => airTemp !== null);
  if (!first) throw new RequestFailure('unreadable', 'No temperatures');
  return {
    placeCode,
    issuedAt: envelope.forecastCreationTimeUtc ?? first.time,
    points,
  };
};

const Observations = v.object({ observations: anyList });

const ObservationRow = v.object({
  ...Measurements.entries,
  observationTimeUtc: instant,
  precipitation,
});

export const mapObservations = (body: unknown): WeatherPoint[] =>
  oldestFirst(
    usableRows(
      ObservationRow,
      readEnvelope(Observations, body).observations
    ).map((row) => toPoint(row, row.observationTimeUtc, row.precipitation))
  );

const WaterRow = v.object({
  observationTimeUtc: instant,
  waterTemperature: v.pipe(v.number(), v.minValue(-5), v.maxValue(45)),
});

/** The latest hour that has a temperature; none is measured under ice. */
export const mapWaterReading = (body: unknown): WaterReading | null =>
  oldestFirst(
    readRows(WaterRow, readEnvelope(Observations, body).observations).good.map(
      (row) => ({
        time: row.observationTimeUtc,
        waterTemp: row.waterTemperature,
      })
    )
  ).pop() ?? null;
