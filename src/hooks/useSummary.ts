import { useMemo, useState } from 'react';
import type { ForecastSnapshot } from '@domain/model';
import { summaryWarnings } from '@domain/summary';
import type { UserPlace } from '@domain/places/userPlace';
import { isOldForecast } from '@domain/weather/age';
import { dateOf } from '@utils/clock';
import { useClock } from './clock';
import { useAppSelector, useBuild, useFormat, useOnline } from './store';
import { useResource } from './useResource';
import { useWarningClock, useWarnings } from './useWarnings';

export const useSummary = (
  userPlace: UserPlace,
  snapshot: ForecastSnapshot
) => {
  const scenario = useBuild().demoScenario;
  const { language } = useFormat();
  const windUnit = useAppSelector((state) => state.settings.windUnit);
  const now = useWarningClock();
  const online = useOnline();
  const isOld = useClock((minute) => isOldForecast(snapshot.issuedAt, minute));

  // While warnings are being checked, the last answer stands and nothing is asked.
  const { state, otherwise, timeline } = useWarnings(userPlace);
  const isSettled = otherwise !== 'checking';
  const isChecked = otherwise === 'clear' && state !== 'uncovered';
  const [warningsChecked, setChecked] = useState(isChecked || !isSettled);
  if (isSettled && warningsChecked !== isChecked) setChecked(isChecked);

  const request = useMemo(
    () => ({
      snapshot,
      warnings: summaryWarnings(timeline, language, now),
      language,
      date: dateOf(now),
      warningsChecked,
      windUnit,
      scenario,
    }),
    [scenario, snapshot, timeline, language, now, warningsChecked, windUnit]
  );
  const { value, failure } = useResource(
    'summary',
    request,
    isSettled && online && !isOld
  );
  return { text: value, hidden: isOld || (failure !== undefined && !value) };
};
