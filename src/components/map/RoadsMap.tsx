import { lazy, Suspense, useState } from 'react';
import type { MapMarker } from '@domain/mapMessages';
import { useText } from '@hooks/runtime';
import { useResource } from '@hooks/useResource';
import { Caption } from '../common/AppText';
import { FailureNotice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { MapFrame, TOWN_LABELS } from './MapFrame';

const StationSheet = lazy(() => import('./StationSheet'));

export const RoadsMap = () => {
  const t = useText();
  const list = useResource('roadStations', null);
  const [openCode, setOpenCode] = useState<string>();
  const stations = list.value ?? [];
  const open = stations.find(({ code }) => code === openCode);
  const pins = stations.map(({ code, name, lat, lon }): MapMarker => ({
    id: code,
    kind: 'pin',
    lat,
    lon,
    lines: [],
    label: name,
  }));
  const onRoads = stations.some(({ type }) => type === 'road');
  return (
    <>
      <MapFrame
        base="region"
        markers={[...TOWN_LABELS, ...pins]}
        onMessage={(message) =>
          message.type === 'pin' && setOpenCode(message.id)
        }>
        <FailureNotice of={list} />
        {!list.value && !list.failure && <Skeleton height={36} />}
        {list.value && (
          <Caption maxScale={1.4}>
            {t(onRoads ? 'maps.roadsNote' : 'maps.weatherStationsNote')}
          </Caption>
        )}
      </MapFrame>
      <Suspense>
        {open && (
          <StationSheet station={open} onClose={() => setOpenCode(undefined)} />
        )}
      </Suspense>
    </>
  );
};
