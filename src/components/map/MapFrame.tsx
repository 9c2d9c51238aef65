import { lazy, Suspense, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import type { MapMarker } from '@domain/mapMessages';
import { SEATS } from '@domain/places/municipalities';
import { Fill, Stack } from '../common/layout';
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
      <Suspense>
        <MapPage {...map} />
      </Suspense>
    </Fill>
    <Controls>{children}</Controls>
  </Sea>
);
