import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/common/AppText';
import { Chips } from '@components/common/Chips';
import { Guard } from '@components/common/Guard';
import { Icon } from '@components/common/Icon';
import { layout, Stack } from '@components/common/layout';
import { Screen } from '@components/common/Screen';
import { EuropeMap } from '@components/map/EuropeMap';
import { RadarMap } from '@components/map/RadarMap';
import { RoadsMap } from '@components/map/RoadsMap';
import { useText, useOnline } from '@hooks/runtime';
import { withShownPlace } from './withShownPlace';

const VIEWS = ['radar', 'europe', 'roads'] as const;

export const MapsScreen = withShownPlace(({ watch }) => {
  const t = useText();
  const online = useOnline();
  const [view, setView] = useState<(typeof VIEWS)[number]>('radar');
  const maps = {
    radar: <RadarMap place={watch.place} />,
    europe: <EuropeMap />,
    roads: <RoadsMap />,
  };
  return (
    <Screen root title={t('tabs.maps')}>
      <View style={styles.chips}>
        <Chips
          id="map"
          values={VIEWS}
          chosen={view}
          labelOf={(each) => t(`maps.${each}`)}
          onChoose={setView}
        />
      </View>
      {online ? (
        <View style={layout.fill}>
          <Guard key={view}>{maps[view]}</Guard>
        </View>
      ) : (
        <Stack
          testID="map-offline"
          style={[layout.fill, layout.column, layout.centred]}>
          <Icon name="offline" size={40} tone="secondary" />
          <AppText tone="secondary" align="center">
            {t(view === 'radar' ? 'maps.radarOffline' : 'maps.offline')}
          </AppText>
        </Stack>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  chips: { alignItems: 'center', padding: 8 },
});
