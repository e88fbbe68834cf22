.op-now {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(240px, 1fr);
  align-items: start;
  gap: 16px;
}
.op-waiting,
.op-legend {
  margin: 0;
  padding: 0;
  list-style: none;
}
.op-waiting a {
  display: flex;
  min-height: 48px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  border-top: 1px solid var(--hairline);
  color: var(--text);
  text-decoration: none;
}
.op-waiting a:hover {
  color: var(--gold-text);
}
.op-legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
  font-size: 0.875rem;
}
.op-legend i {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 50%;
  background: currentcolor;
}
.op-bars {
  margin: 0;
}
.op-bars figcaption {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 20px;
  margin-bottom: 8px;
}
.op-bars svg {
  display: block;
  width: 100%;
  fill: var(--quiet);
  font-size: 13px;
}
.op-bars line {
  stroke: var(--hairline);
}
@media (max-width: 1000px) {
  .op-now {
    grid-template-columns: minmax(0, 1fr);
  }
  .op-now > :last-child {
    order: -1;
  }
}
@media (max-width: 480px) {
  .op-bars svg {
    font-size: 17px;
  }
}
