import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { UserPlace } from '@domain/places/userPlace';
import { isDaylight } from '@domain/sky';
import { isOldForecast } from '@domain/weather/age';
import { conditionOf } from '@domain/weather/conditions';
import { currentStep } from '@domain/weather/steps';
import { sentence } from '@domain/wording/spoken';
import { hoursAhead, warningLabel } from '@domain/wording/warnings';
import { useAppSelector, useFormat } from '@hooks/store';
import { useWarningClock, useWarnings } from '@hooks/useWarnings';
import { selectShownPlace } from '@store/places/selectors';
import { selectResource } from '@store/resources/resourceApi';
import { dateOf } from '@utils/clock';
import { buttonLabel, Spoken } from '../common/Spoken';
import { BodyText, Footnote } from '../common/text';
import { WarningBadge } from '../warnings/WarningBadge';
import { Degrees } from '../weather/Degrees';
import { WeatherSymbol } from '../weather/WeatherSymbol';

/** Whether Home shows a place, the warning it leads with, and this hour's forecast. */
export const useGlance = (userPlace: UserPlace) => {
  const format = useFormat();
  const now = useWarningClock();
  const current = useAppSelector(
    (state) => selectShownPlace(state) === userPlace
  );
  const { storms } = useWarnings(userPlace);
  const { value, loading } = useAppSelector((state) =>
    selectResource(state, 'forecast', userPlace.place.code)
  );
  const step = currentStep(value?.points ?? [], now);
  const condition = conditionOf(step?.conditionCode ?? null);
  const warning = storms[0]?.worst;
  const day = warning && dateOf(warning.startsAt);
  const age =
    value &&
    isOldForecast(value.issuedAt, now) &&
    format.age(value.issuedAt, now);
  const spoken = [
    ...storms.flatMap(({ worst }) => [
      warningLabel(worst, format),
      hoursAhead(worst, format, now),
    ]),
    !loading && format.spokenTemperature(step?.airTemp),
    condition && format.condition(condition),
    age && format.t('common.updated', { time: age }),
  ];
  const mark = current && format.t('places.current');
  return {
    current,
    spoken,
    /** For the whole row, after its own `words`. */
    labelWith: (words: string[], withWeather = true) =>
      buttonLabel(sentence([...words, mark, ...(withWeather ? spoken : [])])),
    warning,
    laterDay: day && day > dateOf(now) && format.weekday(day, 'weekdaysShort'),
    loading,
    airTemp: step?.airTemp ?? null,
    condition,
    daylight: step !== null && isDaylight(step.time, userPlace.place),
    age,
  };
};

const Line = styled(Spoken)({
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.xs,
  marginLeft: 'auto',
});
const Figure = styled.View({ alignItems: 'center', minWidth: 36 });

export const PlaceGlance = (glance: ReturnType<typeof useGlance>) => {
  const { warning, laterDay, loading, condition, daylight, age } = glance;
  if (!warning && loading) return null;
  return (
    <Line accessible={false} says={sentence(glance.spoken)}>
      {warning && (
        <Figure>
          <WarningBadge
            testID={`badge-${warning.level}`}
            level={warning.level}
            phenomenon={warning.phenomenon}
            size={laterDay ? 22 : 28}
          />
          {laterDay && <Footnote>{laterDay}</Footnote>}
        </Figure>
      )}
      {condition && (
        <WeatherSymbol condition={condition} daylight={daylight} size={36} />
      )}
      {!loading && (
        <Figure>
          <BodyText $weight="bold" maxFontSizeMultiplier={1.5}>
            <Degrees value={glance.airTemp} />
          </BodyText>
          {age && (
            <Footnote $tone="alert" maxFontSizeMultiplier={1.5}>
              {age}
            </Footnote>
          )}
        </Figure>
      )}
    </Line>
  );
};
