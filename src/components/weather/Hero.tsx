import { StyleSheet, View } from 'react-native';
import { fixed } from '@assets/theme';
import type { Place } from '@domain/model';
import type { PlaceWeather } from '@hooks/usePlaceWeather';
import { Gradient } from '../common/Gradient';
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

export const Hero = ({ place, weather, sky }: Props) => {
  const { current, forecast } = weather;
  return (
    <Gradient colors={sky}>
      <Guard>
        <CurrentWeather place={place} weather={weather} />
      </Guard>
      <View style={styles.band}>
        <Guard>{current && <ObservedFacts current={current} />}</Guard>
        <Guard>
          {forecast.value ? (
            <HourlyStrip points={forecast.value.points} place={place} />
          ) : (
            !forecast.failure && <Skeleton onSky height={120} />
          )}
        </Guard>
      </View>
    </Gradient>
  );
};

const styles = StyleSheet.create({ band: { backgroundColor: fixed.skyShade } });
