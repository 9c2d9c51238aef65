import { useHour } from '@hooks/clock';
import {
  useAppDispatch,
  useAppSelector,
  useBuild,
  useFormat,
} from '@hooks/store';
import {
  openNotificationSettings,
  setNotifications,
} from '@store/notifications/notificationThunks';
import { selectWarnings } from '@store/warnings/selectors';
import { Stack } from '../common/layout';
import { Notice } from '../common/Notice';
import { Caption } from '../common/text';
import { Toggle } from '../common/Toggle';

export const NotifyToggle = ({ testID }: { testID: string }) => {
  const { t, moment } = useFormat();
  const now = useHour();
  const dispatch = useAppDispatch();
  const { opensSettings } = useBuild();
  const on = useAppSelector((state) => state.settings.notifyWarnings);
  const blocked = useAppSelector((state) => state.device.notificationsBlocked);
  const checkedAt = useAppSelector((state) => selectWarnings(state).fetchedAt);
  return (
    <Stack $gap="xs">
      <Toggle
        testID={testID}
        label={t('notify.title')}
        on={on}
        onChange={(wanted) => dispatch(setNotifications(wanted))}
      />
      {blocked && (
        <Notice
          testID="notify-blocked"
          text={t('notify.blocked')}
          action={
            opensSettings && {
              label: t('common.openSettings'),
              onPress: () => dispatch(openNotificationSettings()),
            }
          }
        />
      )}
      <Caption>
        {t('notify.text')}
        {checkedAt !== undefined &&
          ` ${t('warnings.lastChecked', { time: moment(checkedAt, now) })}`}
      </Caption>
    </Stack>
  );
};
