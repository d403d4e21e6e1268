/* The stacking context keeps Leaflet's panes under the map's siblings. */
.fake-map.leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: #b9bdc4;
  outline: none;
}

.map-marker {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  pointer-events: none;
}

.map-marker * {
  pointer-events: none;
}

.map-marker[role='button'] {
  pointer-events: auto;
  cursor: pointer;
}

.fake-map path {
  outline: none;
}
