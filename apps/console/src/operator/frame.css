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
  padding: 28px 16px 20px;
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
  gap: 2px;
}
.op-side nav a,
.op-tabs a {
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
.op-tabs a:hover {
  box-shadow: inset 0 0 0 1px var(--hairline);
}
.op-side nav a[aria-current='page'],
.op-tabs a[aria-current='true'] {
  background: var(--gold-tint);
  box-shadow: inset 0 0 0 1px var(--gold);
  font-weight: 600;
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
  .op-tabs a {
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
    gap: 8px;
    padding: 12px 16px;
    border-right: 0;
    border-bottom: 1px solid var(--hairline);
  }
  .op-city {
    padding: 0;
  }
  .op-side nav {
    flex: 1 0 100%;
    flex-flow: row wrap;
    order: 1;
  }
  .op-sound {
    flex-basis: 100%;
    order: 2;
    text-align: left;
  }
  .op-zone {
    display: none;
  }
}
