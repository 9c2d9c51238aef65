import { lazy, Suspense, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import type { MapMarker } from '@domain/mapMessages';
import type { Place } from '@domain/model';
import { SEATS } from '@domain/places/municipalities';
import { useAfterFirstFrame } from '@hooks/firstFrame';
import { Fill, Stack } from '../common/layout';
import type { MapPageProps } from './MapPage';

const MapPage = lazy(() => import('./MapPage'));

const CITY_COUNT = 5;

export const labelOf = (
  { code: id, name, lat, lon }: Place,
  kind: MapMarker['kind']
): MapMarker => ({ id, kind, lat, lon, name, label: name });

/** The municipal seats, largest first. */
export const TOWN_LABELS = SEATS.map((seat, rank) =>
  labelOf(seat, rank < CITY_COUNT ? 'city' : 'town')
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
    <Controls>{children}</Controls>
  </Sea>
);
