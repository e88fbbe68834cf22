.op-first-run {
  margin: 0;
  padding: 0;
  list-style: none;
}
.op-first-run li {
  display: grid;
  gap: 6px;
  padding: 12px 0;
  border-top: 1px solid var(--hairline);
}
.op-first-run h3 {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.op-first-run .op-tag {
  flex: none;
}
.op-first-run .done .op-tag {
  background: color-mix(in srgb, var(--success) 18%, var(--card));
}
.op-from-top {
  align-items: start;
}
