import { memo, useDeferredValue } from 'react';
import type { ForecastSnapshot } from '@domain/model';
import type { Watch } from '@domain/warnings/areas';
import { useNow, useRuntime } from '@hooks/runtime';
import { dateOf } from '@utils/clock';
import { Guard } from '../common/Guard';
import { AirCard } from './AirCard';
import { SummaryCard } from './SummaryCard';
import { SunAndMoon } from './SunAndMoon';
import { TodayLinks } from './TodayLinks';

interface Props {
  watch: Watch;
  snapshot: ForecastSnapshot | undefined;
}

/** The cards below the forecast, drawn after the weather is on screen. */
export const HomeCards = memo(({ watch, snapshot }: Props) => {
  const { hasSummary } = useRuntime();
  const today = dateOf(useNow());
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <Guard>
        {hasSummary && snapshot && (
          <SummaryCard watch={watch} snapshot={snapshot} />
        )}
      </Guard>
      <Guard>
        <SunAndMoon place={watch.place} date={today} />
      </Guard>
      <Guard>
        <AirCard place={watch.place} />
      </Guard>
      <Guard>
        <TodayLinks today={today} />
      </Guard>
    </>
  );
});
