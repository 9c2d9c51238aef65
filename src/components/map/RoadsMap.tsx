import { useState } from 'react';
import type { MapMarker } from '@domain/mapMessages';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { Caption } from '../common/text';
import { CardStatus } from '../common/CardStatus';
import { MapFrame, TOWN_LABELS } from './MapFrame';
import { StationSheet } from './StationSheet';

export const RoadsMap = () => {
  const { t } = useFormat();
  const list = useResource('roadStations', null);
  const [openCode, setOpenCode] = useState<string>();
  const stations = list.value ?? [];
  const open = stations.find(({ code }) => code === openCode);
  const pins = stations.map(({ code, name, lat, lon }): MapMarker => ({
    id: code,
    kind: 'pin',
    lat,
    lon,
    label: name,
  }));
  const onRoads = stations.some(({ type }) => type === 'road');
  return (
    <>
      <MapFrame
        base="region"
        markers={[...TOWN_LABELS, ...pins]}
        chosenPin={open?.code}
        onMessage={(message) =>
          message.type === 'pin' && setOpenCode(message.id)
        }>
        <CardStatus of={list} height={36} />
        {list.value && (
          <Caption>
            {t(onRoads ? 'maps.roadsNote' : 'maps.weatherStationsNote')}
          </Caption>
        )}
      </MapFrame>
      {open && (
        <StationSheet station={open} onClose={() => setOpenCode(undefined)} />
      )}
    </>
  );
};
