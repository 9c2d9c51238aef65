import { useMemo } from 'react';
import type { ForecastSnapshot } from '@domain/model';
import type { Watch } from '@domain/warnings/areas';
import { statusOf, warningsFor } from '@domain/warnings/status';
import { useFormat, useNow, useOnline } from '@hooks/runtime';
import { useResource } from '@hooks/useResource';
import { useWarnings } from '@hooks/useWarnings';
import { AppText, Caption, Heading } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Card, layout, Row } from '../common/layout';
import { Skeleton } from '../common/Skeleton';

interface Props {
  watch: Watch;
  snapshot: ForecastSnapshot;
}

export const SummaryCard = ({ watch, snapshot }: Props) => {
  const { t, language } = useFormat();
  const now = useNow();
  const online = useOnline();
  const report = useWarnings();
  const warnings = useMemo(
    () =>
      warningsFor(report.warnings, [watch], now).filter(
        (each) => statusOf(each, now) === 'active'
      ),
    [report.warnings, watch, now]
  );
  // Asked for once the warnings are in, so that it is written only once.
  const settled =
    !report.fetching &&
    (report.value !== undefined || report.failure !== undefined);
  const summary = useResource(
    'summary',
    { snapshot, warnings, language },
    settled && online
  );

  if (online && summary.failure && !summary.value) return null;
  return (
    <Card testID="summary">
      <Heading>{t('summary.title')}</Heading>
      {!online && <AppText tone="secondary">{t('summary.offline')}</AppText>}
      {online && !summary.value && <Skeleton height={150} />}
      {online && summary.value && (
        <>
          <AppText>{summary.value}</AppText>
          <Row $gap={6}>
            <Icon name="sparkles" size={14} tone="secondary" />
            <Caption style={layout.shrink}>{t('summary.label')}</Caption>
          </Row>
        </>
      )}
    </Card>
  );
};
