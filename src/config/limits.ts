import { DAY, HOUR, MINUTE, SECOND } from './durations';

export const MAX_SAVED_PLACES = 20;
export const MAX_HISTORY_ITEMS = 10;
export const MIN_QUERY_LETTERS = 2;
export const MAX_QUERY_LENGTH = 80;
export const MAX_SEARCH_RESULTS = 60;

export const STATION_RANGE_KM = 50;
export const OBSERVATION_OLD_AFTER = 3 * HOUR;
export const STRIP_SPAN = 48 * HOUR;
export const MAX_FORECAST_DAYS = 10;
export const BANNER_LOOKAHEAD = DAY;
export const RECORD_YEARS = 10;
export const RADAR_FRAME_COUNT = 12;
export const RADAR_INTERVAL = 5 * MINUTE;

export const REQUEST_TIMEOUT = 10 * SECOND;
export const MAX_RESPONSE_BYTES = 5_000_000;
export const FIX_TIMEOUT = 10 * SECOND;
export const CLOCK_TICK = 10 * SECOND;
export const RETRY_PAUSE = MINUTE;
export const BACKGROUND_INTERVAL = 30 * MINUTE;
