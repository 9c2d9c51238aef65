// Four real years of hourly readings, as forecast points.
import fs from 'node:fs';
import { sharedPath } from './shared';

export const STATION_YEARS = {
  Vilnius: 'vilniaus-ams-hourly-2023-12-21_2024-12-20',
  Kaunas: 'kauno-ams-hourly-2022',
  Klaipėda: 'klaipedos-ams-hourly-2022',
  Kybartai: 'kybartu-ams-hourly-2022',
};

export const readStationYear = (town) => {
  const [head, ...rows] = fs
    .readFileSync(
      sharedPath(`lhmt/captures/observations/${STATION_YEARS[town]}.csv`),
      'utf8'
    )
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const names = head.map((name) => name.replace(/_/g, '').toLowerCase());
  return rows.map((row) => {
    const text = (name) => row[names.indexOf(name)] || null;
    const number = (name) => text(name) && Number(text(name));
    return {
      time: Date.parse(`${row[0].slice(0, 19).replace(' ', 'T')}Z`),
      airTemp: number('airtemperature'),
      feelsLike: number('feelsliketemperature'),
      windSpeed: number('windspeed'),
      windGust: number('windgust'),
      precip: number('precipitation'),
      conditionCode: text('conditioncode'),
    };
  });
};
