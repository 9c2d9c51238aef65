import type { UserPlace } from '@domain/places/userPlace';
import { stormsOf } from '@domain/warnings/storms';
import { warningsOn } from '@domain/warnings/timeline';
import { useWarningClock, useWarnings } from '@hooks/useWarnings';
import { startOfDay } from '@utils/clock';
import { WarningBanner } from './WarningBanner';
import { WarningStatus } from './WarningStatus';

const TEST_IDS = { checking: 'day-checking', unchecked: 'day-unchecked' };

export const DayWarnings = ({ at, date }: { at: UserPlace; date: string }) => {
  const warnings = useWarnings(at);
  const now = useWarningClock();
  return (
    <>
      <WarningBanner
        testID="day-warnings"
        storms={stormsOf(warningsOn(warnings.timeline, date), now)}
        isLoud={() => true}
        textAt={startOfDay(date)}
      />
      <WarningStatus of={warnings} testIDs={TEST_IDS} />
    </>
  );
};
