// The page inside the WebView. It is told what to draw and draws text as text.
import 'leaflet/dist/leaflet.css';
import './page.css';
import * as L from 'leaflet';
import type { FromMapPage, ToMapPage } from '@domain/mapMessages';
import { createMarkers } from './markers';
import { createRadar } from './radar';
import { createSceneDrawer } from './scene';

declare const ReactNativeWebView: { postMessage(json: string): void };

const tell = (message: FromMapPage) =>
  ReactNativeWebView.postMessage(JSON.stringify(message));

const map = L.map('map', {
  attributionControl: false,
  zoomControl: false,
  zoomSnap: 0.25,
  maxZoom: 9,
});
const drawScene = createSceneDrawer(map);
const markers = createMarkers(map, (id) => tell({ type: 'pin', id }));
const radar = createRadar(map, (times, done) =>
  tell({ type: 'radar', times, done })
);

// Android sends to the document and iOS to the window; capturing hears both.
window.addEventListener(
  'message',
  ({ data }: MessageEvent<string>) => {
    const message = JSON.parse(data) as ToMapPage;
    if (message.type === 'scene') {
      drawScene(message.scene);
      markers.draw(message.scene.markers);
      radar.tintBeyondRange(message.scene.colours.beyondRadar);
    } else if (message.type === 'choosePin') markers.choose(message.id);
    else if (message.type === 'loadRadar') radar.load(message.request);
    else radar.show(message.time);
  },
  true
);
tell({ type: 'ready' });
