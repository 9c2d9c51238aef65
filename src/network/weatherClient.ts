import type {
  AirQuality,
  ClimateDay,
  ForecastSnapshot,
  Place,
  RadarFrame,
  RoadReading,
  Station,
  UvForecast,
  WaterReading,
  WaterStation,
  WeatherPoint,
} from '@domain/model';
import type { Bulletin } from '@domain/warnings/bulletin';

/** A call rejects with a RequestFailure; null means the provider has no data. */
export interface WeatherClient {
  places(): Promise<Place[]>;
  stations(): Promise<Station[]>;
  forecast(placeCode: string): Promise<ForecastSnapshot>;
  /** The last 24 hours, oldest first. */
  observations(stationCode: string): Promise<WeatherPoint[]>;
  warnings(): Promise<Bulletin>;
  climateDay(stationCode: string, date: string): Promise<ClimateDay | null>;
  waterStations(): Promise<WaterStation[]>;
  waterReading(stationCode: string): Promise<WaterReading | null>;
  roadStations(): Promise<Station[]>;
  roadReading(stationCode: string): Promise<RoadReading | null>;
  airQuality(placeCode: string): Promise<AirQuality | null>;
  uv(placeCode: string): Promise<UvForecast | null>;
  /** Frames that may exist, newest first. Only loading one tells. */
  radarFrames(now: number): RadarFrame[];
}
