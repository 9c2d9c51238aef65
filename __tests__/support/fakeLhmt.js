// LHMT's endpoints with invented data in the real formats, for Jest and Chromium.
const seats = require('../../src/assets/data/seats.json');
const neighbours = require('../../src/assets/data/neighbourTowns.json');

const HOUR = 3_600_000;
const WARNING_FOLDER =
  'https://www.meteo.lt/meteo_jobs/pavojingi_met_reisk_ibl';

const stamp = (time) =>
  new Date(time).toISOString().slice(0, 19).replace('T', ' ');
const warningFile = (time) =>
  `${WARNING_FOLDER}/${stamp(time).replace(/\D/g, '')}-00000001`;
const iso = (time) => (time === null ? null : new Date(time).toISOString());
const count = (length, make) =>
  Array.from({ length }, (_, index) => make(index));
const located = (code, name, latitude, longitude) => ({
  code,
  name,
  coordinates: { latitude, longitude },
});

const place = ({ code, name, municipality, lat, lon, countryCode = 'LT' }) => ({
  ...located(code, name, lat, lon),
  administrativeDivision: municipality,
  countryCode,
});
const village = (code, name, municipality, lat, lon) =>
  place({ code, name, municipality: `${municipality} savivaldybė`, lat, lon });

const PLACES = [
  village('siaudine', 'Šiaudinė', 'Akmenės rajono', 56.1, 22.7),
  village('kaunatava', 'Kaunatava', 'Telšių rajono', 55.97, 22.57),
  village('garliava', 'Garliava', 'Kauno rajono', 54.82, 23.87),
  village('kaunas-dainava', 'Kaunas (Dainava)', 'Kauno miesto', 54.92, 23.96),
  village(
    'kaunas-aleksotas',
    'Kaunas (Aleksotas)',
    'Kauno miesto',
    54.88,
    23.9
  ),
  village('papiskes', 'Papiškės', 'Trakų rajono', 54.5, 24.9),
  village('papiskes-2', 'Papiškės', 'Trakų rajono', 54.64, 24.6),
  ...seats.map(place),
  ...neighbours.map(place),
];

// Alytus measures temperature and humidity only, as it really does.
const STATIONS = [
  located('kauno-ams', 'Kauno AMS', 54.88, 23.84),
  located('vilniaus-ams', 'Vilniaus AMS', 54.63, 25.11),
  located('klaipedos-ams', 'Klaipėdos AMS', 55.73, 21.09),
  located('siauliu-ams', 'Šiaulių AMS', 55.94, 23.33),
  located('alytaus-ams', 'Alytaus AMS', 54.41, 24.06),
  located('varenos-ams', 'Varėnos AMS', 54.25, 24.55),
];

const measurements = (airTemperature) => ({
  airTemperature,
  feelsLikeTemperature: airTemperature - 3,
  windSpeed: 5,
  windGust: 10,
  windDirection: 240,
  cloudCover: 100,
  seaLevelPressure: 1012,
  relativeHumidity: 86,
  conditionCode: 'cloudy',
});
const NO_EXTRAS = {
  feelsLikeTemperature: null,
  windSpeed: null,
  windGust: null,
  windDirection: null,
  seaLevelPressure: null,
  conditionCode: null,
};

/** One entry of the warning file. `areas` are names, such as "Kauno apskritis". */
const alert = ({
  areas,
  from,
  to,
  phenomenon = 'wind',
  severity = 'Severe',
  text = 'Gusts of 25 m/s.',
  ...fields
}) => ({
  phenomenon_category: phenomenon,
  area_groups: [
    {
      areas: areas.map((name) => ({ id: '', name })),
      single_alerts: [
        {
          phenomenon,
          severity,
          t_from: iso(from),
          t_to: iso(to),
          description: { en: text, lt: text },
          ...fields,
        },
      ],
    },
  ],
});

/**
 * Change the fields to change the weather. `faults` maps a part of a URL to
 * `{ status, body, delay, headers }`, which take the place of the usual reply's.
 */
const createFakeLhmt = (now = () => Date.now()) => {
  const thisHour = () => Math.floor(now() / HOUR) * HOUR;
  const hours = (station, start) => ({
    observations: count(24, (index) => {
      const time = start + index * HOUR;
      return {
        observationTimeUtc: stamp(time),
        ...measurements(lhmt.observed(station, time)),
        precipitation: 0,
        ...(station === 'alytaus-ams' && NO_EXTRAS),
      };
    }),
  });
  const forecast = (code) => ({
    forecastCreationTimeUtc: stamp(thisHour()),
    forecastTimestamps: [
      ...count(54, (hour) => hour),
      ...count(37, (step) => 56 + 3 * step),
    ].map((hour) => {
      const time = thisHour() + hour * HOUR;
      const wet = hour % 30 > 24;
      return {
        forecastTimeUtc: stamp(time),
        ...measurements(lhmt.forecast(code, time)),
        totalPrecipitation: wet ? 0.6 : 0,
        conditionCode: wet ? 'rain' : 'cloudy',
        ...lhmt.step(time),
      };
    }),
  });
  const routes = [
    [/\/v1\/places$/, () => lhmt.places],
    [/\/v1\/places\/([^/]+)\/forecasts\/long-term$/, forecast],
    [/\/v1\/stations$/, () => lhmt.stations],
    [
      /\/v1\/stations\/([^/]+)\/observations\/latest$/,
      (code) => hours(code, thisHour() - 23 * HOUR),
    ],
    [
      /\/v1\/stations\/([^/]+)\/observations\/([\d-]+)$/,
      (code, day) => hours(code, Date.parse(day)),
    ],
    [/\/v1\/hydro-stations$/, () => lhmt.waterStations],
    [
      /\/measured\/latest$/,
      () => ({
        observations: [
          { observationTimeUtc: stamp(thisHour()), waterTemperature: 3.4 },
        ],
      }),
    ],
    [/list_JSON\.php$/, () => [warningFile(now())]],
    [
      /pavojingi_met_reisk_ibl/,
      () => ({ phenomenon_groups: lhmt.alerts.map(alert) }),
    ],
  ];

  const lhmt = {
    places: PLACES,
    stations: STATIONS,
    waterStations: [
      {
        ...located('zuvinto-vms', 'Žuvinto VMS', 54.46, 23.64),
        waterBody: 'Žuvintas',
      },
      {
        ...located('kauno-vms', 'Kauno VMS', 54.88, 23.93),
        waterBody: 'Nemunas',
      },
      {
        ...located('babtu-vms', 'Babtų VMS', 55.11, 23.78),
        waterBody: 'Nevėžis',
      },
    ],
    alerts: [],
    observed: () => 4.2,
    forecast: () => 6,
    /** Fields that take the place of a forecast step's own. */
    step: () => ({}),
    faults: {},
    requests: [],
    /** `{ status, body, delay }`, with the body as text. */
    respond: (url) => {
      lhmt.requests.push(url);
      const [pattern, reply] = routes.find(([each]) => each.test(url)) ?? [];
      const fault = Object.entries(lhmt.faults).find(([part]) =>
        url.includes(part)
      )?.[1];
      const { body, ...rest } = {
        status: reply ? 200 : 404,
        delay: 0,
        body: reply ? reply(...pattern.exec(url).slice(1)) : {},
        ...fault,
      };
      return {
        ...rest,
        body: typeof body === 'string' ? body : JSON.stringify(body),
      };
    },
  };
  return lhmt;
};

/** An axios adapter that answers from the fake, on the test's clock. */
const adapterFor = (lhmt, device) => (config) =>
  new Promise((resolve, reject) => {
    if (device?.online === false) throw new Error('Network Error');
    const { status, body, delay, headers = {} } = lhmt.respond(config.url);
    const answer = () => resolve({ status, data: body, headers, config });
    config.signal.addEventListener('abort', () => reject(new Error('aborted')));
    if (delay > 0) setTimeout(answer, delay);
    else answer();
  });

module.exports = { adapterFor, createFakeLhmt, warningFile };
