import * as L from 'leaflet';
import type { MapMarker } from '@domain/mapMessages';
import { placeLabels, type Drawn } from './labels';

const TARGET_PX = 44;
const STACKING = { town: 0, pin: 1000, city: 2000, weather: 2000, here: 3000 };

const textOf = ({ name, values = [] }: MapMarker) => {
  const text = L.DomUtil.create('div', 'text');
  const [lead, ...rest] = values;
  if (lead) {
    L.DomUtil.create('b', '', text).textContent = lead;
    text.append(rest.map((value) => ` ${value}`).join(''), '\n');
  }
  text.append(name ?? '');
  return text;
};

export const createMarkers = (map: L.Map, onPin: (id?: string) => void) => {
  const layer = L.layerGroup().addTo(map);
  let drawn: Drawn[] = [];
  let chosen: string | undefined;
  const pins = () => drawn.filter(({ marker }) => marker.kind === 'pin');

  // Thumb-sized targets overlap, so a tap goes to the pin nearest to it.
  const nearestPin = (event: MouseEvent) => {
    const tap = map.mouseEventToContainerPoint(event);
    const gap = ({ marker: { lat, lon } }: Drawn) =>
      map.latLngToContainerPoint([lat, lon]).distanceTo(tap);
    return pins()
      .filter((pin) => gap(pin) < TARGET_PX)
      .sort((a, b) => gap(a) - gap(b))[0]?.marker.id;
  };

  const add = (marker: MapMarker): Drawn[] => {
    const { id, kind, lat, lon, label } = marker;
    const isPin = kind === 'pin';
    const text = textOf(marker);
    const element = L.marker([lat, lon], {
      icon: L.divIcon({
        html: text,
        className: `marker ${kind}`,
        iconSize: [TARGET_PX, TARGET_PX],
      }),
      interactive: isPin,
      keyboard: isPin,
      zIndexOffset: STACKING[kind],
    })
      .on('keypress', () => onPin(id))
      .on('click', ({ originalEvent }) =>
        onPin(nearestPin(originalEvent) ?? id)
      )
      .addTo(layer)
      .getElement();
    element?.setAttribute('role', isPin ? 'button' : 'img');
    element?.setAttribute('aria-label', label);
    return element ? [{ marker, element, text }] : [];
  };

  const arrange = () => {
    for (const { marker, element } of pins())
      element.setAttribute('aria-pressed', String(marker.id === chosen));
    placeLabels(map, drawn, chosen);
  };
  map.on('moveend', arrange).on('click', () => onPin());
  // Names drawn on a hidden tab have no size until it is shown.
  const sizes = new ResizeObserver(() => {
    map.invalidateSize();
    arrange();
  });

  return {
    draw: (markers: MapMarker[]) => {
      layer.clearLayers();
      sizes.disconnect();
      drawn = markers.flatMap(add);
      drawn.forEach(({ text }) => sizes.observe(text));
      arrange();
    },
    choose: (id: string | undefined) => {
      chosen = id;
      arrange();
      const pin = pins().find(({ marker }) => marker.id === id)?.marker;
      if (!pin) return;
      // Its sheet covers the lower part of the map.
      map.panInside([pin.lat, pin.lon], {
        paddingTopLeft: [TARGET_PX / 2, TARGET_PX / 2],
        paddingBottomRight: [TARGET_PX / 2, map.getSize().y * 0.55],
      });
    },
  };
};
