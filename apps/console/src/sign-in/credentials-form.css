.credentials {
  display: grid;
  gap: 16px;
}

.credentials > .button {
  margin-top: 8px;
}

.credentials-field label {
  margin-bottom: 6px;
}

.credentials-field p:not(:empty) {
  margin-top: 6px;
  color: var(--quiet);
  font-size: 0.875rem;
}

.credentials-field:has([aria-invalid='true']) p {
  color: var(--danger);
}

.credentials-secret {
  position: relative;
}

.credentials-secret input {
  padding-right: 6em;
}

.credentials-secret .button {
  position: absolute;
  inset: 0 12px 0 auto;
  font-size: 0.875rem;
}
