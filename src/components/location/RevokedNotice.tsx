import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { revocationSeen } from '@store/location/locationEvents';
import { Notice } from '../common/Notice';

/** Why "My location" has given way to another place. */
export const RevokedNotice = () => {
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  return (
    useAppSelector((state) => state.locating.revoked) && (
      <Notice
        testID="location-revoked"
        icon="locate"
        text={t('location.revoked')}
        action={{
          label: t('common.dismiss'),
          onPress: () => dispatch(revocationSeen()),
        }}
      />
    )
  );
};
