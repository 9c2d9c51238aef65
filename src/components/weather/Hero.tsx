import { memo } from 'react';
import { styled } from 'styled-components/native';
import type { Place } from '@domain/model';
import type { PlaceWeather } from '@hooks/usePlaceWeather';
import { Gradient } from '../common/Gradient';
import { Ground } from '../common/Ground';
import { Guard } from '../common/Guard';
import { Skeleton } from '../common/Skeleton';
import { CurrentWeather } from './CurrentWeather';
import { HourlyStrip } from './HourlyStrip';
import { ObservedFacts } from './ObservedFacts';

interface Props {
  place: Place;
  weather: PlaceWeather;
  sky: string[];
}

const Band = styled.View(({ theme }) => ({
  backgroundColor: theme.colours.tinted,
}));

export const Hero = memo(({ place, weather, sky }: Props) => {
  const { current, forecast } = weather;
  return (
    <Ground name="sky">
      <Gradient colors={sky}>
        <Guard>
          <CurrentWeather place={place} weather={weather} />
        </Guard>
        <Band>
          <Guard>{current && <ObservedFacts current={current} />}</Guard>
          <Guard>
            {forecast.loading && <Skeleton height={150} />}
            {forecast.value && (
              <HourlyStrip points={forecast.value.points} place={place} />
            )}
          </Guard>
        </Band>
      </Gradient>
    </Ground>
  );
});
