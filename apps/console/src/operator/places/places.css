.op-find {
  display: flex;
  gap: 8px;
}
.op-find input {
  flex: 1;
  min-width: 0;
}
.op .op-find .button {
  width: auto;
  min-height: 44px;
  padding: 0 18px;
}
/* Low enough for the dialog's buttons to show on a laptop. */
.op dialog .route-map[data-picking] {
  flex: none;
  height: clamp(180px, 100vh - 560px, 340px);
}
