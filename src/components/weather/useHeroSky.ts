import { OLD_SKY, SKIES } from '@assets/theme';
import type { Place } from '@domain/model';
import { isDaylight } from '@domain/sky';
import { conditionOf, skyOf } from '@domain/weather/conditions';
import { currentStep } from '@domain/weather/steps';
import { useClock, useHour } from '@hooks/clock';
import type { PlaceWeather } from '@hooks/usePlaceWeather';

/** The backdrop alone may follow the forecast, where no station reports the sky. */
export const useHeroSky = (
  { current, forecast }: PlaceWeather,
  place: Place
) => {
  const now = useHour();
  const daylight = useClock((minute) => isDaylight(minute, place));
  if (current?.old) return OLD_SKY;
  const point =
    current?.condition?.point ?? currentStep(forecast.value?.points ?? [], now);
  const sky = SKIES[skyOf(conditionOf(point?.conditionCode ?? null))];
  return daylight ? sky.day : sky.night;
};
