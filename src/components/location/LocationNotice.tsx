import { useHour } from '@hooks/clock';
import { useAppSelector, useFormat } from '@hooks/store';
import { useLocating } from '@hooks/useLocating';
import { Notice } from '../common/Notice';

interface Props {
  /** "My location" is on screen, so trouble matters even though nobody asked. */
  following?: boolean;
}

/** How locating is going, with the one step that would help. */
export const LocationNotice = ({ following }: Props) => {
  const { t, moment } = useFormat();
  const now = useHour();
  const { step, problem, wanted, follow, openSettings } = useLocating();
  const locatedAt = useAppSelector((state) => state.myLocation.last?.locatedAt);

  if (wanted && step !== 'idle') {
    return (
      <Notice testID="locating" icon="locate" text={t('location.locating')} />
    );
  }
  if (!problem || !(wanted || following)) return null;

  const since =
    locatedAt && t('location.locatedAt', { time: moment(locatedAt, now) });
  const retry = { label: t('common.retry'), onPress: follow };
  return (
    <Notice
      testID="location-problem"
      icon="locate"
      text={[t(`location.${problem}`), since].filter(Boolean).join(' ')}
      action={
        openSettings
          ? { label: t('common.openSettings'), onPress: openSettings }
          : retry
      }
    />
  );
};
