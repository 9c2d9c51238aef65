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
.marker > div {
  position: absolute;
  top: 50%;
  left: 50%;
  transform: translate(-50%, -50%);
  color: var(--text);
  text-align: center;
  white-space: pre;
}
.town > div,
.weather > div {
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--card);
}
.weather > div {
  font-size: 10px;
  line-height: 1.1;
}
.weather > div::first-line {
  font-size: 15px;
  font-weight: bold;
}
.pin > div,
.here > div {
  width: 14px;
  height: 14px;
  border: 2px solid var(--card);
  border-radius: 50%;
  background: var(--accent);
}
.here > div {
  width: 8px;
  height: 8px;
}
#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--border);
  background: var(--card);
  color: var(--text);
  line-height: 44px;
}
