.salpim-map {
  position: absolute;
  inset: 0;
  z-index: 0;
}
.salpim-map.leaflet-container {
  background: var(--map-ground);
  font-family: Inter, sans-serif;
}
.salpim-map-grid .leaflet-tile {
  background-image:
    linear-gradient(var(--map-grid) 1px, transparent 1px),
    linear-gradient(90deg, var(--map-grid) 1px, transparent 1px);
  background-size: 64px 64px;
}
.salpim-map-label {
  width: max-content;
  color: var(--map-text);
  font-size: 12px;
  font-weight: 600;
  text-shadow:
    0 0 3px var(--map-ground),
    0 0 3px var(--map-ground);
}
.salpim-map-marker {
  translate: -50% -50%;
}
.salpim-map .leaflet-control-scale-line {
  border-color: var(--map-text);
  background: none;
  color: var(--map-text);
  text-shadow: none;
}
