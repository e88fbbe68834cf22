/* The few of MapLibre's own rules that a map without its controls and popups needs. */
.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
}

.maplibregl-marker {
  display: flex;
  pointer-events: none;
  will-change: transform;
}

.maplibregl-canvas-container.maplibregl-interactive {
  cursor: grab;
  user-select: none;
}

.maplibregl-touch-drag-pan .maplibregl-canvas {
  touch-action: none;
}
