import { failureReason, pauseText } from '@domain/wording/failures';
import { useClock } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import type { RetryableCard } from '@hooks/useResource';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';
import { showToast } from './Toasts';

/** A card's retry. While LHMT has asked for a pause, it says until when. */
export const useRetry = ({ failure, fetching, refresh }: RetryableCard) => {
  const format = useFormat();
  return {
    label: format.t(fetching ? 'common.loading' : 'common.retry'),
    onPress: () => {
      const pause = pauseText(failure, format, Date.now());
      if (pause) showToast(pause);
      else void refresh();
    },
  };
};

interface Props {
  of: RetryableCard;
  /** The height of the block that stands for it while loading; none if unset. */
  height?: number;
  /** What failed, where the card does not make it plain. */
  subject?: string;
  testID?: string;
}

/** What a card shows beside its value, or in its place: loading, or its failure. */
export const CardStatus = ({
  of,
  height,
  subject,
  testID = 'failure',
}: Props) => {
  const format = useFormat();
  const retry = useRetry(of);
  const { failure, loading } = of;
  const reason = useClock(
    (now) => failure && failureReason(failure, format, now)
  );
  if (!failure) return loading && height ? <Skeleton height={height} /> : null;
  return (
    <Notice
      testID={testID}
      icon={failure.kind === 'offline' ? 'offline' : 'info'}
      text={[subject, reason].filter(Boolean).join(' ')}
      action={retry}
    />
  );
};
