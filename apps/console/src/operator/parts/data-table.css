.op .op-table {
  padding: 0;
  overflow-x: auto;
}
.op-table table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.95rem;
}
.op-table :is(th, td) {
  padding: 10px 12px;
  text-align: left;
}
/* One long word may neither widen the table nor squeeze the other columns. */
.op-table.stacks td:not(.short, :has(> .op-whole, > .op-actions)) {
  min-width: 8rem;
  max-width: 20rem;
  overflow-wrap: anywhere;
}
.op-table td.short {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.op-table :is(th, td):first-child {
  padding-left: 24px;
}
.op-table :is(th, td):last-child {
  padding-right: 24px;
}
.op-table th {
  color: var(--quiet);
  font-size: 0.8125rem;
  font-weight: 500;
}
.op-table tbody tr {
  border-top: 1px solid var(--hairline);
}
.op-table small {
  display: block;
  color: var(--quiet);
  font-size: 0.85rem;
}
/* A column of times or buttons is as wide as they are, and the text takes the rest. */
.op-table td:has(> .op-whole, > .op-actions) {
  width: 0;
}
@media (min-width: 1001px) {
  .op-table td > .op-actions:not(:has(.op-problem)) {
    flex-wrap: nowrap;
  }
  .op-table td > .op-actions > a {
    white-space: nowrap;
  }
}
@media (max-width: 1000px) {
  .op-table.stacks thead {
    position: absolute;
    overflow: hidden;
    width: 1px;
    height: 1px;
    clip-path: inset(50%);
  }
  .op-table.stacks tbody tr {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8px 12px;
    padding: 16px;
  }
  .op-table.stacks tbody tr:first-child {
    border-top: 0;
  }
  .op .op-table.stacks tbody tr td {
    width: auto;
    max-width: none;
    grid-column: 1 / -1;
    padding: 0;
    overflow-wrap: anywhere;
    white-space: normal;
  }
  .op .op-table.stacks tbody tr td.short {
    grid-column: auto;
  }
  .op .op-table.stacks tbody tr td.short:last-child {
    grid-column: span 2;
  }
  /* The first cell names the row, and buttons name themselves. Screen readers have the headings. */
  .op-table.stacks td:not(:first-child, :empty, :has(> .op-actions))::before {
    content: attr(data-label) / '';
    display: block;
    color: var(--quiet);
    font-size: 0.75rem;
  }
}
