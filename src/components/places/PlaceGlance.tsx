import { memo, useEffect } from 'react';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { isDaylight } from '@domain/sky';
import type { UserPlace } from '@domain/places/userPlace';
import { timelineOf } from '@domain/warnings/timeline';
import { conditionOf } from '@domain/weather/conditions';
import { currentStep } from '@domain/weather/steps';
import { sentence } from '@domain/wording/spoken';
import { warningLabel } from '@domain/wording/warnings';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { useWarningClock } from '@hooks/useWarnings';
import { restoreResource } from '@store/resources/resourceThunks';
import { selectAlerts } from '@store/warnings/selectors';
import { clockTime } from '@utils/clock';
import { Spoken } from '../common/Spoken';
import { BodyText, Footnote } from '../common/text';
import { WarningBadge } from '../warnings/WarningBadge';
import { Degrees } from '../weather/Degrees';
import { WeatherSymbol } from '../weather/WeatherSymbol';

/** A place's worst warning and this hour's forecast, which is fetched only in view. */
export const useGlance = (userPlace: UserPlace, inView: boolean) => {
  const format = useFormat();
  const now = useWarningClock();
  const [warning] = timelineOf(useAppSelector(selectAlerts), userPlace, now);
  const step = currentStep(
    useResource('forecast', userPlace.place.code, inView).value?.points ?? [],
    now
  );
  const dispatch = useAppDispatch();
  // Home then opens this place whole, in one drawing.
  useEffect(() => {
    if (inView) void dispatch(restoreResource('readings', userPlace.place));
  }, [dispatch, inView, userPlace.place]);
  const condition = conditionOf(step?.conditionCode ?? null);
  const spoken = [
    warning && warningLabel(warning, format),
    step && format.t('home.forecastFor', { time: clockTime(step.time) }),
    step && format.spokenTemperature(step.airTemp),
    condition && format.condition(condition),
  ];
  return {
    spoken,
    shown: {
      says: sentence(spoken),
      level: warning?.level,
      phenomenon: warning?.phenomenon,
      airTemp: step?.airTemp,
      condition,
      daylight: step !== null && isDaylight(step.time, userPlace.place),
    },
  };
};

const Line = styled(Spoken)({
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.xs,
});
const Figure = styled.View({ alignItems: 'center' });

export const PlaceGlance = memo(
  ({
    says,
    level,
    phenomenon,
    airTemp,
    condition,
    daylight,
  }: ReturnType<typeof useGlance>['shown']) => {
    const { t } = useFormat();
    if (!level && airTemp === undefined) return null;
    return (
      <Line accessible={false} says={says}>
        {level && (
          <WarningBadge
            testID={`badge-${level}`}
            level={level}
            phenomenon={phenomenon}
            size={26}
          />
        )}
        {airTemp !== undefined && (
          <>
            <WeatherSymbol
              condition={condition}
              daylight={daylight}
              size={36}
            />
            <Figure>
              <BodyText $weight="bold" maxFontSizeMultiplier={1.5}>
                <Degrees value={airTemp} />
              </BodyText>
              <Footnote maxFontSizeMultiplier={1.15}>
                {t('forecast.title')}
              </Footnote>
            </Figure>
          </>
        )}
      </Line>
    );
  }
);
