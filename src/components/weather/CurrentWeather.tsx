import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { isLithuanian, type Place } from '@domain/model';
import { isDaylight } from '@domain/sky';
import { conditionOf } from '@domain/weather/conditions';
import { feelsLikeOf } from '@domain/weather/current';
import { currentStep } from '@domain/weather/steps';
import { stationLabel } from '@domain/wording/places';
import { useClock, useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import type { PlaceWeather } from '@hooks/usePlaceWeather';
import { clockTime, dateOf } from '@utils/clock';
import { CardStatus } from '../common/CardStatus';
import { Ground } from '../common/Ground';
import { Column, Stack } from '../common/layout';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { Headline } from './Headline';
import { Outlook } from './Outlook';

interface Props {
  place: Place;
  weather: PlaceWeather;
}

const Observation = ({ place, weather: { current, readings } }: Props) => {
  const format = useFormat();
  const now = useHour();
  const daylight = useClock((minute) =>
    isDaylight(current?.old ? current.temperature.point.time : minute, place)
  );
  if (readings.loading) return <Skeleton height={124} width={220} />;
  if (!current) {
    const caption = readings.failure ? '' : format.t('home.noObservation');
    return <Headline testID="no-temperature" caption={caption} />;
  }
  const { point } = current.temperature;
  const recent = dateOf(point.time) === dateOf(now) ? 'observed' : 'observedOn';
  const when = format.t(`home.${current.old ? 'observedOld' : recent}`, {
    time: format.moment(point.time, now),
    age: format.age(point.time, now),
  });
  return (
    <Ground name={current.old ? 'oldSky' : 'sky'}>
      <Headline
        testID="current-temperature"
        temperature={point.airTemp}
        feelsLike={feelsLikeOf(current)}
        condition={conditionOf(current.condition?.point.conditionCode ?? null)}
        daylight={daylight}
        caption={`${when} · ${stationLabel(current.temperature, format)}`}
      />
    </Ground>
  );
};

/** Abroad there is only the forecast, and it is labelled as one. */
const Forecast = ({ place, weather: { forecast } }: Props) => {
  const { t } = useFormat();
  const step = currentStep(forecast.value?.points ?? [], useHour());
  return (
    step && (
      <Headline
        testID="forecast-temperature"
        temperature={step.airTemp}
        feelsLike={step.feelsLike}
        condition={conditionOf(step.conditionCode)}
        daylight={isDaylight(step.time, place)}
        caption={t('home.forecastFor', { time: clockTime(step.time) })}
      />
    )
  );
};

const Frame = styled(Column)({ gap: SPACE.s, paddingBottom: SPACE.m });
const Centre = styled(Stack)({ minHeight: 160, paddingTop: SPACE.xs });

export const CurrentWeather = (props: Props) => {
  const { t } = useFormat();
  const { forecast, readings, current } = props.weather;
  const sky = current?.old ? null : current?.condition?.point.conditionCode;
  const atHome = isLithuanian(props.place);
  return (
    <Frame>
      <Centre $centred>
        {atHome ? <Observation {...props} /> : <Forecast {...props} />}
        {forecast.value && (
          <Outlook
            points={forecast.value.points}
            observed={conditionOf(sky ?? null)}
          />
        )}
      </Centre>
      {atHome ? (
        <CardStatus
          testID="observation-failure"
          subject={t('home.observationFailed')}
          of={readings}
        />
      ) : (
        <Notice testID="abroad-notice" text={t('home.abroad')} />
      )}
    </Frame>
  );
};
