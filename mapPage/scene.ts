import * as L from 'leaflet';
import type { MapScene } from '@domain/mapMessages';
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
// Some 250 km across a phone: the rain of the next few hours.
const CENTRED_ZOOM = 7;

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

const startView = (map: L.Map, { base, centre }: MapScene) => {
  const { start, limit, minZoom, minStartZoom } = VIEWS[base];
  const still = { animate: false };
  map.setMinZoom(minZoom);
  if (centre) map.setView([centre.lat, centre.lon], CENTRED_ZOOM, still);
  else
    map
      .fitBounds(start, still)
      .setZoom(Math.max(map.getZoom(), minStartZoom), still);
  map.setMaxBounds(limit);
};

/** All of a scene but its markers. The user's own view lasts while it is of the same. */
export const createSceneDrawer = (map: L.Map) => {
  let drawn: { view: string; land: L.Layer; zoom: L.Control } | undefined;

  return (scene: MapScene) => {
    document.documentElement.lang = scene.language;
    for (const [name, colour] of Object.entries(scene.colours)) {
      document.documentElement.style.setProperty(`--${name}`, colour);
    }
    const view = JSON.stringify([scene.base, scene.centre]);
    if (drawn?.view !== view) startView(map, scene);
    drawn?.land.remove();
    drawn?.zoom.remove();
    const zoom = L.control.zoom({
      position: 'bottomright',
      zoomInTitle: scene.zoomLabels.in,
      zoomOutTitle: scene.zoomLabels.out,
    });
    drawn = { view, land: baseLayer(scene).addTo(map), zoom: zoom.addTo(map) };
  };
};
