import type { BuildSettings } from '@config/build';
import { API_URL, RADAR_URL_PREFIX } from '@config/endpoints';
import { climateDay } from '@domain/weather/climate';
import { radarTimes } from '@domain/weather/radar';
import { addDays } from '@utils/clock';
import { orIfNotFound } from '../failure';
import { readWith, requestJson } from '../http';
import { createRequestGate, type Pauses, type Priority } from '../requestGate';
import type { WeatherClient } from '../weatherClient';
import { mapPlaces, mapStations, mapWaterStations } from './listMappers';
import { readWarningFeed } from './warningFeed';
import {
  mapForecast,
  mapObservations,
  mapWaterReading,
} from './weatherMappers';

const radarStamp = (time: number) =>
  new Date(time).toISOString().slice(0, 16).replace(/\D/g, '');

export const createLiveClient = (
  {
    proxyPrefix,
    requestHeaders,
  }: Pick<BuildSettings, 'proxyPrefix' | 'requestHeaders'>,
  pauses: Pauses = new Map(),
  onReply?: () => void
): WeatherClient => {
  // A gate for each host, so a throttled API does not hold up warnings.
  const gateTo = (host: string) =>
    createRequestGate(host, pauses, (url) =>
      requestJson(proxyPrefix ? url.replace('https://', proxyPrefix) : url, {
        headers: requestHeaders,
        onReply,
      })
    );
  const [apiGate, siteGate] = [gateTo('api'), gateTo('site')];
  const api = <T>(
    path: string[],
    map: (json: unknown) => T,
    priority?: Priority
  ) =>
    apiGate(
      [API_URL, ...path.map(encodeURIComponent)].join('/'),
      priority
    ).then(readWith(map));

  const stations = () => api(['stations'], mapStations);
  const hours = (station: string, day: string, priority?: Priority) =>
    api(['stations', station, 'observations', day], mapObservations, priority);

  return {
    places: () => api(['places'], mapPlaces),
    stations,
    forecast: (code) =>
      api(['places', code, 'forecasts', 'long-term'], (json) =>
        mapForecast(json, code)
      ),
    observations: (station) => hours(station, 'latest'),
    warnings: () => readWarningFeed(siteGate),

    climateDay: async (station, date) => {
      // The provider's days are UTC days, and a Vilnius day spans two.
      const days = await Promise.all(
        [addDays(date, -1), date].map((day) =>
          orIfNotFound(hours(station, day, 'bulk'), [])
        )
      );
      return climateDay(date, days.flat());
    },

    waterStations: () => api(['hydro-stations'], mapWaterStations),
    waterReading: (station) =>
      orIfNotFound(
        api(
          ['hydro-stations', station, 'observations', 'measured', 'latest'],
          mapWaterReading,
          'bulk'
        ),
        null
      ),

    // LHMT has no road sensors: its weather stations stand on the map instead.
    roadStations: stations,
    roadReading: async (station) => {
      const points = await orIfNotFound(hours(station, 'latest'), []);
      const latest = points.filter(({ airTemp }) => airTemp !== null).pop();
      return latest
        ? {
            time: latest.time,
            airTemp: latest.airTemp,
            surfaceTemp: null,
            surfaceState: null,
          }
        : null;
    },

    // LHMT has no known endpoint for either.
    airQuality: async () => null,
    uv: async () => null,

    radarFrames: (now) =>
      radarTimes(now).map((time) => ({
        time,
        imageUri: `${RADAR_URL_PREFIX}${radarStamp(time)}.png`,
      })),
  };
};
