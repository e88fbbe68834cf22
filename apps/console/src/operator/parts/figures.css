.op-figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
}
.op-figures > div {
  min-width: 7rem;
}
.op-figures dt {
  color: var(--quiet);
  font-size: 0.875rem;
}
.op-figures dd {
  font-size: 1.5rem;
  font-weight: 600;
}
