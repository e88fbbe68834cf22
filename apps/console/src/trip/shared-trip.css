.trip {
  display: grid;
  grid-template: minmax(300px, 1fr) auto / minmax(0, 1fr);
  min-height: 100dvh;
}

.trip .route-map {
  height: auto;
  margin-bottom: -28px;
  border-radius: 0;
}

.trip .maplibregl-ctrl-bottom-right {
  bottom: 28px;
}

.trip-panel {
  z-index: 3;
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 24px 16px;
  border-radius: 28px 28px 0 0;
  background: var(--card);
  box-shadow: 0 -4px 24px rgb(0 0 0 / 10%);
}

.trip-panel header {
  display: grid;
  gap: 4px;
}

.trip-panel .wordmark {
  margin-top: auto;
  font-size: 0.875rem;
}

.trip-eta {
  color: var(--gold-text);
  font-size: 1.125rem;
  font-weight: 600;
}

.trip-driver {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 16px 0;
  border-block: 1px solid var(--hairline);
}

.trip-plate {
  padding: 6px 12px;
  border: 1.5px solid var(--text);
  border-radius: 8px;
  font-weight: 600;
  letter-spacing: 0.04em;
}

.trip-stops {
  display: grid;
  gap: 12px;
  margin: 0;
}

.trip-stops div {
  position: relative;
  padding-left: 28px;
}

.trip-stops div::before {
  position: absolute;
  top: 14px;
  left: 2px;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: var(--success);
  content: '';
}

.trip-stops .trip-dropoff::before {
  border-radius: 3px;
  background: var(--danger);
}

.trip-stops dt {
  font-size: 0.75rem;
}

.trip-stops dd {
  margin: 0;
}

@media (min-width: 800px) {
  .trip {
    grid-template: 1fr / minmax(0, 1fr) 400px;
  }

  .trip .route-map {
    margin: 0;
  }

  .trip .maplibregl-ctrl-bottom-right {
    bottom: 0;
  }

  .trip-panel {
    padding: 40px 32px 32px;
    border-radius: 0;
  }
}
