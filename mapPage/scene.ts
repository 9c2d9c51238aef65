import * as L from 'leaflet';
import type { MapMarker, MapScene } from '@domain/mapMessages';
import baseMaps from './baseMaps.json';

const VIEWS = {
  region: {
    start: L.latLngBounds([53.8, 20.7], [56.5, 27]),
    limit: L.latLngBounds([50, 15.5], [60.5, 32.5]),
    minZoom: 5.5,
    minStartZoom: 5.5,
  },
  europe: {
    start: L.latLngBounds([50.8, 18.4], [59.8, 29.4]),
    limit: L.latLngBounds([31, -24], [74, 59]),
    minZoom: 3,
    // Further out than this, the towns' labels would cover each other.
    minStartZoom: 4.75,
  },
};
const TARGET_PX = 44;

const baseLayer = ({ base, colours }: MapScene) =>
  L.layerGroup(
    (['abroad', 'home'] as const).map((part) =>
      L.polygon(
        baseMaps[base][part].map((ring) => [
          ring.map(([lon = 0, lat = 0]) => L.latLng(lat, lon)),
        ]),
        {
          color: colours.border,
          weight: 1,
          fillColor: colours[part],
          fillOpacity: 1,
          interactive: false,
          pane: 'tilePane',
        }
      )
    )
  );

export const createSceneDrawer = (map: L.Map, onPin: (id: string) => void) => {
  const layers = L.layerGroup().addTo(map);
  let drawn: { base: MapScene['base']; zoom: L.Control } | undefined;

  const addMarker = ({ id, kind, lat, lon, lines, label }: MapMarker) => {
    const html = document.createElement('div');
    html.textContent = lines.join('\n');
    const isPin = kind === 'pin';
    const marker = L.marker([lat, lon], {
      icon: L.divIcon({
        html,
        className: `marker ${kind}`,
        iconSize: [TARGET_PX, TARGET_PX],
      }),
      interactive: isPin,
      keyboard: isPin,
      zIndexOffset: isPin ? 1000 : 0,
    }).addTo(layers);
    marker.getElement()?.setAttribute('role', isPin ? 'button' : 'img');
    marker.getElement()?.setAttribute('aria-label', label);
    marker.on('keypress', () => onPin(id));
    marker.on('click', ({ originalEvent }) =>
      onPin(nearestPin(originalEvent) ?? id)
    );
  };

  // Thumb-sized targets overlap, so a tap goes to the pin nearest to it.
  let pins: MapMarker[] = [];
  const nearestPin = (event: MouseEvent) => {
    const tap = map.mouseEventToContainerPoint(event);
    const gap = ({ lat, lon }: MapMarker) =>
      map.latLngToContainerPoint([lat, lon]).distanceTo(tap);
    return pins
      .filter((pin) => gap(pin) < TARGET_PX)
      .sort((a, b) => gap(a) - gap(b))[0]?.id;
  };

  return (scene: MapScene) => {
    document.documentElement.lang = scene.language;
    for (const [name, colour] of Object.entries(scene.colours)) {
      document.documentElement.style.setProperty(`--${name}`, colour);
    }
    if (drawn?.base !== scene.base) {
      const { start, limit, minZoom, minStartZoom } = VIEWS[scene.base];
      map.setMinZoom(minZoom).fitBounds(start, { animate: false });
      map
        .setZoom(Math.max(map.getZoom(), minStartZoom), { animate: false })
        .setMaxBounds(limit);
    }
    drawn?.zoom.remove();
    const zoom = L.control.zoom({
      position: 'bottomright',
      zoomInTitle: scene.zoomLabels.in,
      zoomOutTitle: scene.zoomLabels.out,
    });
    drawn = { base: scene.base, zoom: zoom.addTo(map) };
    pins = scene.markers.filter(({ kind }) => kind === 'pin');
    layers.clearLayers().addLayer(baseLayer(scene));
    scene.markers.forEach(addMarker);
  };
};
