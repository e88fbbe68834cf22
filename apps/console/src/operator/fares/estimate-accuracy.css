.op-plot {
  max-width: 480px;
  margin: 0;
}
.op-plot figcaption {
  margin-bottom: 8px;
  font-weight: 600;
}
.op-plot svg {
  display: block;
  fill: var(--quiet);
  font-size: 13px;
}
.op-plot .grid {
  stroke: var(--hairline);
}
.op-plot .guide {
  stroke: var(--text);
  pointer-events: none;
}
.op-plot .limit {
  stroke: var(--danger);
  stroke-dasharray: 4 4;
}
.op-plot circle {
  fill: var(--gold-text);
  fill-opacity: 0.55;
}
.op-plot .marked {
  fill: var(--danger);
}
@media (max-width: 480px) {
  .op-plot svg {
    font-size: 17px;
  }
}
