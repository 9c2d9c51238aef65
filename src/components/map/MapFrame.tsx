import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { MapMarker } from '@domain/mapMessages';
import { SEATS } from '@domain/places/municipalities';
import { layout } from '../common/layout';
import type { MapPageProps } from './MapPage';

const MapPage = lazy(() => import('./MapPage'));

export const TOWN_LABELS = SEATS.slice(0, 6).map(
  ({ code, name, lat, lon }): MapMarker => ({
    id: code,
    kind: 'town',
    lat,
    lon,
    lines: ['', '', name],
    label: name,
  })
);

/** The map, loaded on first use, over a card for its controls and notes. */
export const MapFrame = ({
  children,
  ...map
}: MapPageProps & { children: ReactNode }) => {
  const { colours } = useTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colours.mapSea }]}>
      <View style={layout.fill}>
        <Suspense>
          <MapPage {...map} />
        </Suspense>
      </View>
      <View style={[styles.card, { backgroundColor: colours.bar }]}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: 12,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
});
