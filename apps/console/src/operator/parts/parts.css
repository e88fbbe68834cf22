.op .op-empty {
  padding: 48px 24px;
  color: var(--quiet);
  text-align: center;
}
.op .notice a,
.notice .op-facts dt,
.op-problem a {
  color: var(--text);
}
.op-problem {
  padding: 12px 16px;
  border-radius: 16px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  border: 1px solid var(--danger);
  background: color-mix(in srgb, var(--danger) 10%, var(--card));
}
/* Over the page and not in it, so that one which arrives moves nothing. */
.op-alerts {
  position: fixed;
  z-index: 5;
  right: 16px;
  bottom: 16px;
  display: grid;
  width: min(520px, 100% - 32px);
  max-height: calc(100dvh - 32px);
  gap: 8px;
  overflow-y: auto;
  border-radius: 16px;
  box-shadow: 0 4px 24px rgb(0 0 0 / 30%);
}
.op-frame > main:has(.op-alerts > *) {
  padding-bottom: 160px;
}
:root:has(.op-alerts > *) {
  scroll-padding-bottom: 160px;
}
.op-old {
  color: var(--danger);
  font-weight: 600;
}
.op-sos {
  background: var(--danger);
  color: var(--page);
}
.op-sos a {
  color: inherit;
  font-weight: 600;
  outline-color: currentcolor;
}
.op-tag {
  display: inline-block;
  margin: 2px 4px 2px 0;
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--gold-tint);
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 500;
  vertical-align: middle;
}
.op-tag.alarming {
  background: color-mix(in srgb, var(--danger) 16%, var(--card));
}
.op-facts {
  display: grid;
  gap: 6px;
}
.op-facts > div {
  display: grid;
  grid-template-columns: minmax(0, min(8rem, 40%)) minmax(0, 1fr);
  gap: 12px;
}
.op-facts dt {
  color: var(--quiet);
}
.op-facts.amounts > div {
  grid-template-columns: minmax(0, 1fr) auto;
}
.op-facts.amounts dd {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.op-facts dd {
  overflow-wrap: anywhere;
}
.op-search {
  display: flex;
  max-width: 560px;
  align-items: end;
  gap: 8px;
}
.op-days {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.op-search .button,
.op-days .button {
  height: 48px;
}
.op .op-search label,
.op-field {
  display: grid;
  min-width: 0;
  align-content: start;
  gap: 6px;
  margin: 0;
}
.op-search label {
  flex: 1;
}
.op-field p {
  color: var(--danger);
  font-size: 0.875rem;
}
.op-dialog {
  width: min(460px, 100% - 32px);
  padding: 24px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--card);
  color: var(--text);
  font-size: 1rem;
}
.op-dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}
.op-dialog.opaque::backdrop {
  background: var(--page);
}
.op-dialog[open] {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.op-dialog .op-actions {
  justify-content: end;
}
@media (max-width: 340px) {
  .op-facts > div {
    grid-template-columns: minmax(0, 1fr);
    gap: 0;
  }
}
.op-checkboxes {
  padding: 0;
  border: 0;
}
.op-checkboxes legend {
  padding: 0 0 6px;
  font-weight: 500;
}
.op-checkboxes label {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 12px;
  font-size: 1rem;
  font-weight: 400;
}
.op-checkboxes input {
  width: 24px;
  height: 24px;
  flex: none;
}
.op-dialog:has(.op-option-fields) {
  width: min(640px, 100% - 32px);
}
@media (min-width: 560px) {
  .op-fields.op-option-fields {
    grid-template-columns: 2fr 3fr;
  }
}
