import { useAppSelector, useFormat } from '@hooks/store';
import { Notice } from '../common/Notice';

export const OutsideNotice = () => {
  const { t, distance } = useFormat();
  const last = useAppSelector((state) => state.myLocation.last);
  if (!last || last.abroadKm === null) return null;
  return (
    <Notice
      testID="outside-notice"
      icon="pin"
      text={t('location.outside', {
        place: last.place.name,
        distance: distance(last.abroadKm),
      })}
    />
  );
};
