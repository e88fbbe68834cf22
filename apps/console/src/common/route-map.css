.route-map {
  height: 340px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--page);
}

.route-map[data-picking] {
  height: min(56vh, 520px);
}

.route-map[data-picking] .maplibregl-canvas {
  cursor: crosshair;
}

/* The point that Enter picks. */
.route-map[data-picking]:has(.maplibregl-canvas:focus-visible)::after {
  content: '';
  position: absolute;
  inset: calc(50% - 10px);
  border: 3px solid var(--gold);
  border-radius: 50%;
  pointer-events: none;
}

.route-map-missing {
  padding: 24px;
  text-align: center;
}

.route-pin {
  width: 20px;
  height: 20px;
  border: 4px solid #ffffff;
  border-radius: 50%;
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
}

.route-pin-pickup {
  background: var(--success);
}

.route-pin-dropoff {
  border-radius: 5px;
  background: var(--danger);
}

.route-pin-position {
  z-index: 1;
  width: 26px;
  height: 26px;
  border: 5px solid var(--gold);
  background: var(--navy);
  box-shadow:
    0 0 0 2px #ffffff,
    0 0 0 12px var(--gold-tint);
}

/* A ring, so that it still shows with the vehicle on the same spot. */
.route-pin-sos {
  width: 48px;
  height: 48px;
  border-color: var(--danger);
  background: color-mix(in srgb, var(--danger) 20%, transparent);
}

.route-pin-sos::after {
  content: 'SOS';
  position: absolute;
  bottom: 100%;
  left: 50%;
  padding: 0 6px;
  border-radius: 8px;
  translate: -50%;
  background: var(--danger);
  color: var(--page);
  font-weight: 700;
}

.route-map .maplibregl-ctrl-attrib {
  color: var(--on-gold);
  background: rgb(255 255 255 / 85%);
}
