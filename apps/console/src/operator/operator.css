@import './frame.css';
@import './parts/data-table.css';
@import './parts/parts.css';

.op :where(dl, dd) {
  margin: 0;
}
.op h1 {
  font-size: 1.75rem;
}
.op h2 {
  font-size: 1.2rem;
  overflow-wrap: anywhere;
}
.op h3 {
  font-size: 1rem;
}
.op-frame .button,
.op-actions .button {
  width: auto;
  min-height: 44px;
  padding: 0 18px;
  font-size: 0.95rem;
  white-space: nowrap;
}
.op-stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.op-split {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  gap: 16px;
}
/* Cards side by side share their rows, so the forms line up under descriptions of any length. */
.op-option {
  display: grid;
  grid-row: span 3;
  grid-template: subgrid / minmax(0, 1fr);
  align-items: start;
}
.op-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.op-actions > .op-problem,
.op-actions > .op-field {
  flex-basis: 100%;
}
/* Below all the buttons, so that a refusal doesn't part them. */
.op-actions > .op-problem {
  order: 1;
}
/* Two days to a line, also on a phone. */
.op-days > label {
  min-width: 0;
  max-width: 12rem;
  flex: 1 1 8.5rem;
}
.op-days input {
  padding-inline: 12px 8px;
}
.op-whole {
  white-space: nowrap;
}
.op-typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.op-driver {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: 16px 24px;
}
.op-driver > :nth-child(n + 3) {
  grid-column: 1 / -1;
}
.op-plate {
  padding: 1px 8px;
  border: 1.5px solid var(--text);
  border-radius: 6px;
  font-weight: 600;
  letter-spacing: 0.04em;
}
.op-photos {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 12px;
  font-size: 0.875rem;
  text-align: center;
}
.op-photos img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 6px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--page);
  object-fit: contain;
}
.op .op-urgent {
  border: 2px solid var(--danger);
}
.op-urgent h2 {
  color: var(--danger);
}
.op-fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 12px;
}
@media (max-width: 480px) {
  .op-frame .card:not(.op-table, .op-empty) {
    padding: 16px;
  }
}
@media (max-width: 1000px) {
  .op-driver {
    grid-template-columns: minmax(0, 1fr);
  }
}
