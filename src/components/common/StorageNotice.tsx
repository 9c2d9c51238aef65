import { useIsFocused } from '@react-navigation/native';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { acceptDamage, syncRecords } from '@store/records/recordThunks';
import { Notice } from './Notice';

export const StorageNotice = () => {
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  const { problem, damagedPlaces, damagedSettings } = useAppSelector(
    (state) => state.storage
  );
  const notifies = useAppSelector((state) => state.settings.notifyWarnings);
  if (!useIsFocused()) return null;

  const damage = [
    damagedPlaces && t('storage.damagedPlaces'),
    damagedSettings && t('storage.damagedSettings'),
    damagedSettings && !notifies && t('storage.notificationsOff'),
  ].filter(Boolean);
  return (
    <>
      {problem && (
        <Notice
          testID="storage-problem"
          icon="warning"
          text={t(`storage.${problem}`)}
          action={
            problem !== 'newer' && {
              label: t('common.retry'),
              onPress: () => dispatch(syncRecords()),
            }
          }
        />
      )}
      {damage.length > 0 && (
        <Notice
          testID="storage-damaged"
          icon="warning"
          text={damage.join(' ')}
          action={{
            label: t('common.dismiss'),
            onPress: () => dispatch(acceptDamage()),
          }}
        />
      )}
    </>
  );
};
