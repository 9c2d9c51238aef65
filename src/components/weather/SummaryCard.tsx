import type { ForecastSnapshot } from '@domain/model';
import type { UserPlace } from '@domain/places/userPlace';
import { useFormat, useOnline } from '@hooks/store';
import { useSummary } from '@hooks/useSummary';
import { Icon } from '../common/Icon';
import { Card, Row } from '../common/layout';
import { Skeleton } from '../common/Skeleton';
import { BodyText, Caption, Heading } from '../common/text';

interface Props {
  userPlace: UserPlace;
  snapshot: ForecastSnapshot;
}

export const SummaryCard = ({ userPlace, snapshot }: Props) => {
  const { t } = useFormat();
  const online = useOnline();
  const { text, hidden } = useSummary(userPlace, snapshot);
  if (online && hidden) return null;
  return (
    <Card testID="summary">
      <Heading>{t('summary.title')}</Heading>
      {!online && <BodyText $tone="secondary">{t('summary.offline')}</BodyText>}
      {online && !text && <Skeleton height={150} />}
      {online && text && (
        <>
          <BodyText>{text}</BodyText>
          <Row>
            <Icon name="sparkles" size={14} tone="secondary" />
            <Caption $flex="shrink">{t('summary.label')}</Caption>
          </Row>
        </>
      )}
    </Card>
  );
};
