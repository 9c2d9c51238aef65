import {
  API_URL,
  RADAR_URL_PREFIX,
  WARNING_INDEX_URL,
} from '@config/endpoints';
import { climateDay } from '@domain/weather/climate';
import { radarTimes } from '@domain/weather/radar';
import { addDays } from '@utils/clock';
import { orIfNotFound } from '../failure';
import { createRequestGate, type Priority } from '../requestGate';
import type { WeatherClient } from '../weatherClient';
import { mapPlaces, mapStations, mapWaterStations } from './listMappers';
import { mapWarnings, newestWarningFile } from './warningMapper';
import {
  mapForecast,
  mapObservations,
  mapWaterReading,
} from './weatherMappers';

const radarStamp = (time: number) =>
  new Date(time).toISOString().slice(0, 16).replace(/\D/g, '');

export const createLiveClient = (proxyPrefix: string | null): WeatherClient => {
  // A gate for each host, so a throttled API does not hold up warnings.
  const [apiGate, siteGate] = [createRequestGate(), createRequestGate()];
  const routed = (url: string) =>
    proxyPrefix ? url.replace('https://', proxyPrefix) : url;
  const api = (path: string[], priority?: Priority) =>
    apiGate(
      routed([API_URL, ...path.map(encodeURIComponent)].join('/')),
      priority
    );
  const site = (url: string) => siteGate(routed(url));

  const stations = () => api(['stations']).then(mapStations);
  const hours = (station: string, day: string, priority?: Priority) =>
    orIfNotFound(
      api(['stations', station, 'observations', day], priority).then(
        mapObservations
      ),
      []
    );

  return {
    places: () => api(['places']).then(mapPlaces),
    stations,
    forecast: async (code) =>
      mapForecast(await api(['places', code, 'forecasts', 'long-term']), code),
    observations: (station) => hours(station, 'latest'),

    warnings: async () => {
      const file = newestWarningFile(await site(WARNING_INDEX_URL));
      return file
        ? mapWarnings(await site(file))
        : { warnings: [], complete: true };
    },

    climateDay: async (station, date) => {
      // The provider's days are UTC days, and a Vilnius day spans two.
      const days = await Promise.all(
        [addDays(date, -1), date].map((day) => hours(station, day, 'bulk'))
      );
      return climateDay(date, days.flat());
    },

    waterStations: () => api(['hydro-stations']).then(mapWaterStations),
    waterReading: (station) =>
      orIfNotFound(
        api(
          ['hydro-stations', station, 'observations', 'measured', 'latest'],
          'bulk'
        ).then(mapWaterReading),
        null
      ),

    // LHMT has no road sensors: its weather stations stand on the map instead.
    roadStations: stations,
    roadReading: async (station) => {
      const points = await hours(station, 'latest');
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
