import { useEffect, useMemo } from 'react';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { currentStep } from '@domain/weather/steps';
import { useHour } from '@hooks/clock';
import { useAfterFirstFrame } from '@hooks/firstFrame';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { useResources } from '@hooks/useResource';
import { useVerdict } from '@hooks/useWarnings';
import { selectUserPlaces } from '@store/places/selectors';
import { restoreResource } from '@store/resources/resourceThunks';
import { clockTime } from '@utils/clock';
import { unique } from '@utils/lists';
import { highest, lowest } from '@utils/numbers';
import { CardStatus } from '../common/CardStatus';
import { Stack } from '../common/layout';
import { Footnote } from '../common/text';
import { WarningStatus } from '../warnings/WarningStatus';

const TEST_IDS = { unchecked: 'places-unchecked' };

const Frame = styled(Stack)({ paddingTop: SPACE.s });

/** Fetches the weather of the first `reach` rows, and says what holds for them all. */
export const PlacesStatus = ({ reach }: { reach: number }) => {
  const { t } = useFormat();
  const now = useHour();
  const dispatch = useAppDispatch();
  const all = useAppSelector(selectUserPlaces);
  const count = useAfterFirstFrame() ? reach : 0;
  const codes = useMemo(
    () => all.slice(0, count).map(({ place }) => place.code),
    [all, count]
  );
  const forecasts = useResources('forecast', codes);
  // Home then opens each of them whole, in one drawing.
  useEffect(() => {
    for (const { place } of all.slice(0, count))
      void dispatch(restoreResource('readings', place));
  }, [dispatch, all, count]);

  // An old forecast may have reached its longer steps, and be for a later hour.
  const times = forecasts.resources.map(
    ({ value }) => value && currentStep(value.points, now)?.time
  );
  const hours = unique([lowest(times) ?? now, highest(times) ?? now]);
  return (
    <Frame>
      <WarningStatus of={useVerdict(all)} testIDs={TEST_IDS} />
      <CardStatus testID="places-failure" of={forecasts} />
      <Footnote testID="places-hour" $align="right">
        {t('home.forecastFor', { time: hours.map(clockTime).join('–') })}
      </Footnote>
    </Frame>
  );
};
