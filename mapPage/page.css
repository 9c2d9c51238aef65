html,
body,
#map {
  height: 100%;
  margin: 0;
}
#map {
  background: var(--sea, transparent);
  font:
    12px/1.25 Roboto,
    Helvetica,
    Arial,
    sans-serif;
}
.marker::before,
.text {
  position: absolute;
  top: 50%;
  left: 50%;
}
.marker::before {
  content: '';
  width: 4px;
  height: 4px;
  transform: translate(-50%, -50%);
  border: 1px solid var(--card);
  border-radius: 50%;
  background: var(--text);
}
.text {
  color: var(--text);
  white-space: pre;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--card);
}
.town {
  font-size: 11px;
}
.city,
.here {
  font-weight: bold;
}
.weather {
  font-size: 10px;
  line-height: 1.1;
  text-align: center;
}
.weather b {
  font-size: 14px;
}
.covered.city::before,
.crowded .text,
.crowded.town,
.crowded.city {
  visibility: hidden;
}
.pin::before,
.here::before {
  width: 9px;
  height: 9px;
  border-width: 2px;
  background: var(--accent);
}
.pin[aria-pressed='true'] {
  /* Over Leaflet's own, which is set on the element. */
  z-index: 9000 !important;
}
.pin[aria-pressed='true']::before {
  width: 16px;
  height: 16px;
  border-width: 3px;
  box-shadow: 0 0 0 3px var(--text);
}
#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--border);
  background: var(--card);
  color: var(--text);
  line-height: 44px;
}
