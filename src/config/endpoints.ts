export const API_URL = 'https://api.meteo.lt/v1';
export const WARNING_INDEX_URL =
  'https://www.meteo.lt/app/mu-plugins/Meteo/Components/WeatherWarningsNew/list_JSON.php';
export const RADAR_URL_PREFIX =
  'https://www.meteo.lt/meteo_jobs/radaru_informacija/Header_Radar-composite-';

/** What a radar frame covers; it is linear in Web Mercator. */
export const RADAR_BOUNDS = {
  south: 49.876389,
  west: 15.618611,
  north: 59.701667,
  east: 34.313611,
};
