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
  padding: 12px;
  text-align: left;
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
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    padding: 16px;
  }
  .op-table.stacks tbody tr:first-child {
    border-top: 0;
  }
  .op-table.stacks tbody td {
    width: auto;
    padding: 0;
    overflow-wrap: anywhere;
  }
}
