import { StyleSheet, View } from 'react-native';
import { isLithuanian, type Place } from '@domain/model';
import { isDaylight } from '@domain/sky';
import { conditionOf } from '@domain/weather/conditions';
import { currentStep } from '@domain/weather/steps';
import { stationLabel } from '@domain/wording/places';
import { useFormat, useText, useNow } from '@hooks/runtime';
import type { PlaceWeather } from '@hooks/usePlaceWeather';
import { clockTime } from '@utils/clock';
import { layout } from '../common/layout';
import { FailureNotice, Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { Headline } from './Headline';

interface Props {
  place: Place;
  weather: PlaceWeather;
}

const Observed = ({ place, weather: { current, readings } }: Props) => {
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  if (readings.value === undefined && !readings.failure) {
    return <Skeleton onSky height={124} width={220} />;
  }
  if (!current) {
    const caption = readings.failure ? '' : t('home.noObservation');
    return (
      <Headline
        testID="no-temperature"
        temperature={null}
        condition={null}
        daylight
        caption={caption}
      />
    );
  }

  const { point } = current.temperature;
  const time = format.moment(point.time, now);
  const when = current.old
    ? t('home.observedOld', { time, age: format.age(point.time, now) })
    : t('home.observed', { time });
  return (
    <Headline
      testID="current-temperature"
      temperature={point.airTemp}
      condition={conditionOf(current.condition?.point.conditionCode ?? null)}
      daylight={isDaylight(current.old ? point.time : now, place)}
      caption={`${when} · ${stationLabel(current.temperature, format)}`}
      old={current.old}
    />
  );
};

/** Abroad there is only the forecast, and it is labelled as one. */
const Forecast = ({ place, weather: { forecast } }: Props) => {
  const t = useText();
  const step = currentStep(forecast.value?.points ?? [], useNow());
  return (
    step && (
      <Headline
        testID="forecast-temperature"
        temperature={step.airTemp}
        condition={conditionOf(step.conditionCode)}
        daylight={isDaylight(step.time, place)}
        caption={t('home.forecastFor', { time: clockTime(step.time) })}
      />
    )
  );
};

export const CurrentWeather = (props: Props) => {
  const t = useText();
  const atHome = isLithuanian(props.place);
  return (
    <View style={[layout.column, styles.frame]}>
      <View style={[layout.centred, styles.headline]}>
        {atHome ? <Observed {...props} /> : <Forecast {...props} />}
      </View>
      {atHome ? (
        <FailureNotice
          onSky
          testID="observation-failure"
          subject={`${t('home.observations')}:`}
          of={props.weather.readings}
        />
      ) : (
        <Notice onSky testID="abroad-notice" text={t('home.abroad')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingBottom: 12 },
  headline: { minHeight: 164, paddingVertical: 12 },
});
