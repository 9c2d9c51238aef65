import { useFormat, useNow } from '@hooks/runtime';
import type { WarningsState } from '@hooks/useWarnings';
import { Notice } from '../common/Notice';

export const UncheckedNotice = ({
  report,
  testID,
}: {
  report: WarningsState;
  testID: string;
}) => {
  const { t, moment } = useFormat();
  const now = useNow();
  const { couldNotCheck, fetchedAt, fetching, value, refresh } = report;
  if (!couldNotCheck) return null;
  const lastChecked =
    fetchedAt && value?.complete
      ? ` ${t('warnings.lastChecked', { time: moment(fetchedAt, now) })}`
      : '';
  return (
    <Notice
      testID={testID}
      icon="warning"
      text={t('warnings.unchecked') + lastChecked}
      action={{
        label: t(fetching ? 'common.loading' : 'common.retry'),
        onPress: refresh,
      }}
    />
  );
};
