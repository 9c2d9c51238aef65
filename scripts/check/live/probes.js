// One probe a source. Each gives what was not understood.
import axios from 'axios';
import { REQUEST_TIMEOUT } from '@config/limits';
import { isAhead, isOldForecast, isOldObservation } from '@domain/weather/age';
import { earlierDates } from '@domain/weather/climate';
import { failureText } from '@domain/wording/failures';
import { failureOf } from '@network/failure';
import { createLiveClient } from '@network/lhmt/liveClient';
import { dateOf } from '@utils/clock';
import { parseJson } from '@utils/json';
import * as find from './findings';

const PLACE = 'vilnius';
// It measures everything, and has ten years.
const STATION = 'vilniaus-ams';
const WATER_STATION = 'palangos-vms';
// The newest frames lag, so every third is tried.
const RADAR_TRIES = [1, 4, 7, 10];

const ageFindings = (time, isOld) =>
  isOld(time, Date.now()) || isAhead(time, Date.now())
    ? [`dated ${new Date(time).toISOString()}, which is not now`]
    : [];

const radarFindings = async (frames, via) => {
  const misses = [];
  for (const { imageUri } of RADAR_TRIES.map((index) => frames[index])) {
    const { status, data } = await axios.get(
      via ? imageUri.replace('https://', via) : imageUri,
      {
        responseType: 'arraybuffer',
        timeout: REQUEST_TIMEOUT,
        validateStatus: null,
      }
    );
    if (status === 200)
      return data.toString('latin1', 1, 4) === 'PNG'
        ? []
        : [`${imageUri} is no PNG`];
    misses.push(`${imageUri} · HTTP ${status}`);
  }
  return misses;
};

/** `raw()` is the last reply, as LHMT sent it. */
const probesOf = (client, raw, via) => ({
  places: async () => {
    const places = await client.places();
    return [...find.listFindings(raw(), places), ...find.placeFindings(places)];
  },
  forecast: async () => {
    const { points, issuedAt } = await client.forecast(PLACE);
    const { forecastTimestamps: rows, forecastCreationTimeUtc } = raw();
    return [
      ...find.weatherFindings(
        rows,
        points,
        'forecastTimeUtc',
        'totalPrecipitation'
      ),
      ...(forecastCreationTimeUtc
        ? []
        : ['missing field "forecastCreationTimeUtc"']),
      ...ageFindings(issuedAt, isOldForecast),
    ];
  },
  stations: async () => {
    const stations = await client.stations();
    return [
      ...find.listFindings(raw(), stations),
      ...find.stationFindings(stations),
    ];
  },
  observations: async () => {
    const points = await client.observations(STATION);
    return [
      ...find.weatherFindings(
        raw().observations,
        points,
        'observationTimeUtc',
        'precipitation'
      ),
      ...points
        .slice(-1)
        .flatMap(({ time }) => ageFindings(time, isOldObservation)),
    ];
  },
  'past day': async () => {
    const [date] = earlierDates(dateOf(Date.now()));
    return (await client.climateDay(STATION, date))
      ? []
      : [`too few readings for ${date}`];
  },
  'water stations': async () => {
    const stations = await client.waterStations();
    return find.listFindings(raw(), stations);
  },
  'water reading': async () => {
    const reading = await client.waterReading(WATER_STATION);
    const rows = raw()?.observations;
    return rows
      ? find.waterFindings(rows, reading)
      : [`no data for ${WATER_STATION}`];
  },
  'warning index and file': async () => {
    const report = await client.warnings();
    return find.warningFindings(raw(), report);
  },
  'radar frame': () => radarFindings(client.radarFrames(Date.now()), via),
});

export async function* probeAll(via, save) {
  let last;
  axios.interceptors.response.use((response) => {
    last = response.data;
    save(response.config.url, last);
    return response;
  });
  const raw = () => parseJson(last.trim());
  const client = createLiveClient({ proxyPrefix: via });
  for (const [name, probe] of Object.entries(probesOf(client, raw, via))) {
    const faults = await probe().catch((error) => [
      failureText(failureOf(error)),
    ]);
    yield { name, faults };
  }
}
