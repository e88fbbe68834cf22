.op-frame {
  display: grid;
  min-height: 100dvh;
  grid-template-columns: 232px minmax(0, 1fr);
}
.op-frame > main {
  width: 100%;
  max-width: 1200px;
  padding: 28px 32px 64px;
}
.op-side {
  position: sticky;
  top: 0;
  display: flex;
  height: 100dvh;
  flex-direction: column;
  gap: 16px;
  padding: 24px 16px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--hairline);
  background: var(--card);
}
.op-city {
  padding: 0 14px;
  color: var(--quiet);
  font-size: 0.875rem;
}
.op-city strong {
  display: block;
  color: var(--text);
  font-size: 1.25rem;
}
.op-side nav {
  display: flex;
  flex: 1;
  flex-direction: column;
}
.op-tabs button {
  border: 0;
  background: none;
  cursor: pointer;
}
.op-side nav a,
.op-tabs :is(a, button) {
  display: flex;
  min-height: 44px;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 0 14px;
  border-radius: 22px;
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}
.op-side nav a:hover,
.op-tabs :is(a, button):hover {
  box-shadow: inset 0 0 0 1px var(--hairline);
}
.op-side nav a[aria-current='page'],
.op-tabs [aria-current='true'] {
  background: var(--gold-tint);
  box-shadow: inset 0 0 0 1px var(--gold);
  font-weight: 600;
}
.op-side .op-menu {
  display: none;
}
.op-count {
  min-width: 24px;
  padding: 1px 7px;
  border-radius: 12px;
  background: var(--text);
  color: var(--card);
  font-size: 0.8125rem;
  text-align: center;
}
.op-sound.muted {
  color: var(--danger);
  font-weight: 500;
}
.op-sound + .op-zone {
  margin-top: -12px;
}
.op-sound,
.op-zone {
  font-size: 0.8125rem;
  text-align: center;
}
.op-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.op-tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
@media (max-width: 760px) {
  .op-tabs {
    gap: 0;
    font-size: 0.875rem;
  }
  .op-tabs :is(a, button) {
    min-width: 44px;
    justify-content: center;
    padding: 0 10px;
  }
  .op-frame {
    display: block;
  }
  .op-frame > main {
    padding: 20px 16px 48px;
  }
  .op-side {
    position: static;
    height: auto;
    flex-flow: row wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0 8px;
    padding: 6px 16px;
    border-right: 0;
    border-bottom: 1px solid var(--hairline);
  }
  .op-city {
    min-width: 0;
    flex: 1;
    padding: 0;
  }
  .op-city strong {
    overflow: hidden;
    font-size: 1.125rem;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .op-side .op-menu {
    display: inline-flex;
  }
  .op-side nav {
    display: grid;
    flex: 1 0 100%;
    grid-template-columns: 1fr 1fr;
    margin: 8px 0;
  }
  .op-sound {
    text-align: left;
  }
  .op-side:not([data-open]) .op-sound {
    flex-basis: 100%;
  }
  .op-city span,
  .op-zone,
  .op-side:not([data-open]) > :not(.op-city, .op-menu, .op-sound.muted) {
    display: none;
  }
}
