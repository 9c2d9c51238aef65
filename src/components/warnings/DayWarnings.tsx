import { warningsOn } from '@domain/warnings/timeline';
import { warningGist, warningHours } from '@domain/wording/warnings';
import { useAppSelector, useFormat } from '@hooks/store';
import { useWarningClock } from '@hooks/useWarnings';
import { selectShownTimeline } from '@store/warnings/selectors';
import { startOfDay } from '@utils/clock';
import { LevelBand } from './LevelBand';
import { Banner, useOpenWarnings } from './WarningBanner';

export const DayWarnings = ({ date }: { date: string }) => {
  const format = useFormat();
  const now = useWarningClock();
  const open = useOpenWarnings();
  const warnings = warningsOn(useAppSelector(selectShownTimeline), date);
  return (
    warnings.length > 0 && (
      <Banner testID="day-warnings" onPress={open}>
        {warnings.map((warning) => (
          <LevelBand
            key={warning.id}
            leadsOn
            warning={warning}
            when={warningHours(warning, format, now)}
            gist={warningGist(warning, format, Math.max(now, startOfDay(date)))}
          />
        ))}
      </Banner>
    )
  );
};
