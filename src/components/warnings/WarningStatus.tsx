import type { Verdict } from '@domain/warnings/verdict';
import { pauseText } from '@domain/wording/failures';
import { useClock, useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { useRetry } from '../common/CardStatus';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Notice } from '../common/Notice';
import { Caption } from '../common/text';

interface Props {
  of: Verdict;
  /** A state with no id here goes unsaid. */
  testIDs: { unchecked: string; checking?: string; clear?: string };
  /** There are warnings elsewhere on the screen, so "none" must say for whom. */
  besideOthers?: boolean;
}

/** Checking, could not check, or the all-clear. */
export const WarningStatus = ({ of, testIDs, besideOthers }: Props) => {
  const { state, otherwise } = of;
  const format = useFormat();
  const { t } = format;
  const now = useHour();
  const feed = useResource('warnings', null);
  const retry = useRetry(feed);
  const pause = useClock((minute) => pauseText(feed.failure, format, minute));
  const time = feed.fetchedAt && format.moment(feed.fetchedAt, now);

  if (state === 'uncovered') return null;
  if (otherwise === 'unchecked') {
    const wasWhole = feed.value?.doubts.length === 0;
    const text = [
      t('warnings.unchecked'),
      pause,
      wasWhole && t('warnings.lastChecked', { time }),
    ];
    return (
      <Notice
        testID={testIDs.unchecked}
        icon="warning"
        text={text.filter(Boolean).join(' ')}
        action={retry}
      />
    );
  }
  if (state === 'warnings' || !testIDs[state]) return null;
  return (
    <Row $centred testID={testIDs[state]}>
      {state === 'clear' && <Icon name="clear" size={16} tone="secondary" />}
      <Caption $flex="shrink">
        {state === 'clear'
          ? t(besideOthers ? 'warnings.noneMine' : 'warnings.none', { time })
          : t('warnings.checking')}
      </Caption>
    </Row>
  );
};
