import { RefreshControl } from 'react-native';
import { Guard } from '@components/common/Guard';
import { Hairline, Stack } from '@components/common/layout';
import { Notice } from '@components/common/Notice';
import { Screen, ScrollBody } from '@components/common/Screen';
import { SectionHead } from '@components/common/SectionHead';
import { Skeleton } from '@components/common/Skeleton';
import { NotifyToggle } from '@components/warnings/NotifyToggle';
import { UncheckedNotice } from '@components/warnings/UncheckedNotice';
import { WarningCard } from '@components/warnings/WarningCard';
import { warningSections } from '@domain/warnings/status';
import { useAppSelector, useFormat, useNow } from '@hooks/runtime';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { useWarnings } from '@hooks/useWarnings';
import { selectWatches } from '@store/places/selectors';

const SECTIONS = ['mine', 'sea', 'elsewhere'] as const;

export const WarningsScreen = () => {
  const { t, moment } = useFormat();
  const now = useNow();
  const watches = useAppSelector(selectWatches);
  const report = useWarnings();
  const pull = usePullToRefresh(report.refresh);
  const sections = warningSections(report.warnings, watches, now);
  const filled = SECTIONS.filter((name) => sections[name].length > 0);
  const { clearAsOf, couldNotCheck } = report;
  return (
    <Screen root title={t('tabs.warnings')} updatedAt={report.fetchedAt}>
      <ScrollBody
        testID="warnings"
        refreshControl={<RefreshControl {...pull} />}>
        <UncheckedNotice testID="warnings-failure" report={report} />
        {clearAsOf === undefined && !couldNotCheck && <Skeleton height={120} />}
        {clearAsOf !== undefined && sections.mine.length === 0 && (
          <Notice
            testID="no-warnings"
            icon="clear"
            text={t(filled.length > 0 ? 'warnings.noneMine' : 'warnings.none', {
              time: moment(clearAsOf, now),
            })}
          />
        )}
        {filled.map((name) => (
          <Stack key={name} testID={`warnings-${name}`} $gap={12}>
            <SectionHead title={t(`warnings.${name}`)} />
            {sections[name].map((warning) => (
              <Guard key={warning.id}>
                <WarningCard warning={warning} watches={watches} />
              </Guard>
            ))}
          </Stack>
        ))}
        <Hairline />
        <NotifyToggle testID="notify-toggle" />
      </ScrollBody>
    </Screen>
  );
};
