import { memo } from 'react';
import type { ForecastSnapshot } from '@domain/model';
import type { UserPlace } from '@domain/places/userPlace';
import { useToday } from '@hooks/clock';
import { useAfterFirstFrame } from '@hooks/firstFrame';
import { useBuild } from '@hooks/store';
import { Guard } from '../common/Guard';
import { NotifyOffer } from '../warnings/NotifyOffer';
import { AirCard } from './AirCard';
import { SummaryCard } from './SummaryCard';
import { SunAndMoon } from './SunAndMoon';
import { TodayLinks } from './TodayLinks';

interface Props {
  userPlace: UserPlace;
  snapshot: ForecastSnapshot | undefined;
}

/** The cards below the forecast, drawn after the weather is on screen. */
export const HomeCards = memo(({ userPlace, snapshot }: Props) => {
  const { hasSummary } = useBuild();
  const today = useToday();
  if (!useAfterFirstFrame()) return null;
  return (
    <>
      <NotifyOffer />
      <Guard>
        {hasSummary && snapshot && (
          <SummaryCard userPlace={userPlace} snapshot={snapshot} />
        )}
      </Guard>
      <Guard>
        <SunAndMoon place={userPlace.place} date={today} />
      </Guard>
      <Guard>
        <TodayLinks today={today} />
      </Guard>
      <Guard>
        <AirCard place={userPlace.place} />
      </Guard>
    </>
  );
});
