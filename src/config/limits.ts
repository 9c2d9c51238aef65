import { DAY, HOUR, MINUTE, SECOND } from './durations';

export const MAX_SAVED_PLACES = 20;
export const MAX_HISTORY_ITEMS = 10;
export const MIN_QUERY_LETTERS = 2;
export const MAX_QUERY_LENGTH = 80;
export const MAX_SEARCH_RESULTS = 60;

export const STATION_RANGE_KM = 50;
export const OBSERVATION_OLD_AFTER = 3 * HOUR;
// LHMT issues one about every three hours, and publishes it up to two hours later.
export const FORECAST_OLD_AFTER = 8 * HOUR;
export const STRIP_SPAN = 48 * HOUR;
// In m/s. From here LHMT calls a wind dangerous.
export const STRONG_GUST = 15;
export const MAX_FORECAST_DAYS = 10;
export const BANNER_LOOKAHEAD = DAY;
export const URGENT_LOOKAHEAD = 12 * HOUR;
// A warning with no end stands this long after it was last read.
export const OPEN_WARNING_SPAN = 48 * HOUR;
// Warnings are checked again sooner than this, so an open app does not flicker.
export const ALL_CLEAR_SPAN = 15 * MINUTE;
export const RECORD_YEARS = 10;
export const RADAR_FRAME_COUNT = 12;
export const RADAR_INTERVAL = 5 * MINUTE;

export const REQUEST_TIMEOUT = 10 * SECOND;
export const MAX_RESPONSE_BYTES = 5_000_000;
export const FIX_TIMEOUT = 10 * SECOND;
export const DOUBLE_TAP = 400;
export const CLOCK_TICK = 10 * SECOND;
export const RETRY_PAUSE = MINUTE;
export const LONGEST_RETRY_PAUSE = HOUR;
export const MAX_LOGGED_FAILURES = 20;
export const BACKGROUND_INTERVAL = 15 * MINUTE;
export const BACKGROUND_WEATHER_INTERVAL = 30 * MINUTE;

// How long the app waits for the device before it goes on without the answer.
export const CACHE_PATIENCE = SECOND;
export const DEVICE_PATIENCE = SECOND;
export const RECORD_PATIENCE = 5 * SECOND;
export const PROMPT_PATIENCE = 30 * SECOND;
