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
    system-ui,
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
.town > div {
  text-shadow:
    0 0 3px var(--home),
    0 0 3px var(--home);
}
.weather > div {
  padding: 2px 6px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  font-size: 11px;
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
