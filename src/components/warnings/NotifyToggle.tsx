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

const PAGE_FOR = {
  blocked: 'notifications',
  background: 'application',
} as const;

export const NotifyToggle = ({ testID }: { testID: string }) => {
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  const { opensSettings } = useBuild();
  const on = useAppSelector((state) => state.settings.notifyWarnings);
  const obstacle = useAppSelector(({ device }) =>
    device.notificationsBlocked
      ? 'blocked'
      : device.backgroundBlocked && 'background'
  );
  return (
    <Stack $gap="xs">
      <Toggle
        testID={testID}
        label={t('notify.title')}
        on={on}
        onChange={(wanted) => dispatch(setNotifications(wanted))}
      />
      {obstacle && (
        <Notice
          testID={`notify-${obstacle}`}
          text={t(`notify.${obstacle}`)}
          action={
            opensSettings && {
              label: t('common.openSettings'),
              onPress: () =>
                dispatch(openNotificationSettings(PAGE_FOR[obstacle])),
            }
          }
        />
      )}
    </Stack>
  );
};

export const NotifyNote = () => {
  const { t, moment } = useFormat();
  const now = useHour();
  const checkedAt = useAppSelector((state) => selectWarnings(state).fetchedAt);
  return (
    <Caption>
      {t('notify.text')}
      {checkedAt !== undefined &&
        ` ${t('warnings.lastChecked', { time: moment(checkedAt, now) })}`}
    </Caption>
  );
};
