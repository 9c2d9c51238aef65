import { View } from 'react-native';
import { Chips } from '@components/common/Chips';
import { ListRow } from '@components/common/ListRow';
import { Screen, ScrollBody } from '@components/common/Screen';
import { SectionHead } from '@components/common/SectionHead';
import { showToast } from '@components/common/Toasts';
import { WidgetPlacePicker } from '@components/settings/WidgetPlacePicker';
import { NotifyNote, NotifyToggle } from '@components/warnings/NotifyToggle';
import { useAppDispatch, useAppSelector, useFormat } from '@hooks/store';
import { historyCleared } from '@store/places/historySlice';
import { clearCache } from '@store/resources/resourceThunks';
import { Settings, settingsChanged } from '@store/settings/settingsSlice';

export const SettingsScreen = () => {
  const { t } = useFormat();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);

  const onClearCache = async () => {
    const cleared = await dispatch(clearCache());
    showToast(
      t(cleared ? 'settings.cacheCleared' : 'settings.cacheNotCleared')
    );
  };
  const onClearHistory = () => {
    dispatch(historyCleared());
    showToast(t('settings.historyCleared'));
  };

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <SectionHead title={t('settings.theme')} />
        <Chips
          id="theme"
          values={Settings.entries.theme.options}
          chosen={settings.theme}
          labelOf={(theme) => t(`settings.themes.${theme}`)}
          onChoose={(theme) => dispatch(settingsChanged({ theme }))}
        />
        <SectionHead title={t('settings.windUnit')} />
        <Chips
          id="wind"
          values={Settings.entries.windUnit.options}
          chosen={settings.windUnit}
          labelOf={(unit) => t(`units.${unit}`)}
          onChoose={(windUnit) => dispatch(settingsChanged({ windUnit }))}
        />
        <SectionHead title={t('settings.notifications')} />
        <NotifyToggle testID="settings-notify-toggle" />
        <NotifyNote />
        <View>
          <SectionHead title={t('settings.widgetPlace')} />
          <WidgetPlacePicker />
        </View>
        <View>
          <SectionHead title={t('settings.data')} />
          <ListRow
            testID="clear-cache"
            icon="delete"
            title={t('settings.clearCache')}
            detail={t('settings.clearCacheText')}
            onPress={onClearCache}
          />
          <ListRow
            testID="settings-clear-history"
            icon="history"
            title={t('search.clearHistory')}
            onPress={onClearHistory}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
};
