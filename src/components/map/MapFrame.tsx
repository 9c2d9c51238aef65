import { lazy, Suspense, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import type { MapMarker } from '@domain/mapMessages';
import { SEATS } from '@domain/places/municipalities';
import { useAfterFirstFrame } from '@hooks/firstFrame';
import { Fill, Stack } from '../common/layout';
import { MapChrome } from './MapChrome';
import type { MapPageProps } from './MapPage';

const MapPage = lazy(() => import('./MapPage'));

const CITY_COUNT = 5;

/** The municipal seats, largest first. */
export const TOWN_LABELS = SEATS.map(
  ({ code, name, lat, lon }, rank): MapMarker => ({
    id: code,
    kind: rank < CITY_COUNT ? 'city' : 'town',
    lat,
    lon,
    name,
    label: name,
  })
);

const Sea = styled(Fill)(({ theme }) => ({
  backgroundColor: theme.colours.mapSea,
}));
const Controls = styled(Stack)(({ theme }) => ({
  padding: SPACE.m,
  borderTopLeftRadius: RADIUS.card,
  borderTopRightRadius: RADIUS.card,
  backgroundColor: theme.colours.bar,
}));

/** The map, loaded on first use, over a card for its controls and notes. */
export const MapFrame = ({
  children,
  ...map
}: MapPageProps & { children: ReactNode }) => (
  <Sea>
    <Fill>
      {/* Loaded in a transition: React holds a shown fallback for 300 ms. */}
      <Suspense>{useAfterFirstFrame() && <MapPage {...map} />}</Suspense>
    </Fill>
    <MapChrome>
      <Controls>{children}</Controls>
    </MapChrome>
  </Sea>
);
