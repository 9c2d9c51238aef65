import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useAppSelector, useFormat, useNow, useRuntime } from '@hooks/runtime';
import { selectResource } from '@store/resources/selectors';
import { AppText, Caption } from '../common/AppText';
import { layout, Stack } from '../common/layout';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';

export const NotifyToggle = ({ testID }: { testID: string }) => {
  const { t, moment } = useFormat();
  const { colours } = useTheme();
  const now = useNow();
  const { setNotifications, platform } = useRuntime();
  const { openSettings } = platform.notifier;
  const on = useAppSelector((state) => state.settings.notifyWarnings);
  const blocked = useAppSelector((state) => state.device.notificationsBlocked);
  const checkedAt = useAppSelector(
    (state) => selectResource(state, 'warnings', null).fetchedAt
  );
  return (
    <Stack $gap={4}>
      <Touchable
        testID={testID}
        role="switch"
        aria-checked={on}
        onPress={() => setNotifications(!on)}
        style={styles.toggle}>
        <AppText weight="medium" style={layout.fill}>
          {t('notify.title')}
        </AppText>
        <View
          style={[
            styles.track,
            on && styles.on,
            { backgroundColor: on ? colours.accent : colours.old },
          ]}>
          <View style={[styles.thumb, { backgroundColor: colours.onTitle }]} />
        </View>
      </Touchable>
      {blocked && (
        <Notice
          testID="notify-blocked"
          text={t('notify.blocked')}
          action={
            openSettings && {
              label: t('common.openSettings'),
              onPress: openSettings,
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

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { width: 50, padding: 3, borderRadius: 15 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
