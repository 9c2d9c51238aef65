import { isPresent } from '@utils/lists';
import type { RoadReading, Station } from '../model';
import type { Formatter } from './formatter';

/** The rows of a station's sheet. What it is there to measure comes first. */
export const stationFacts = (
  { type }: Station,
  reading: RoadReading | null,
  { t, temperature, moment }: Formatter,
  now: number
) => {
  const fact = (label: string, value?: string | null) => ({
    label,
    value: value ?? t('common.noData'),
  });
  const degrees = (value?: number | null) =>
    isPresent(value) ? temperature(value, 1) : null;

  const air = [
    fact(t('maps.airTemp'), degrees(reading?.airTemp)),
    fact(t('maps.observedAt'), reading && moment(reading.time, now)),
  ];
  if (type === 'meteo') return [...air, fact(t('maps.roadSurface'))];
  const state = reading?.surfaceState;
  return [
    fact(t('maps.surfaceTemp'), degrees(reading?.surfaceTemp)),
    fact(t('maps.surface'), state && t(`maps.surfaces.${state}`)),
    ...air,
  ];
};
