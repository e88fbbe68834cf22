/* The colours are set by palette.ts. */

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    400 1rem/1.375 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p {
  margin: 0;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.33;
  font-weight: 600;
}

h2,
h3 {
  font-size: 1.125rem;
  line-height: 1.33;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--gold-text);
}

:focus-visible {
  outline: 2px solid var(--gold-text);
  outline-offset: 2px;
}

label {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 500;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

input:where(:not([type='checkbox'], [type='radio'])),
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 10px 20px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--card);
  color: var(--text);
  font-size: 1rem;
  font-weight: 400;
}

input {
  accent-color: var(--gold);
}

input:focus-visible {
  outline-offset: -1px;
}

[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.card {
  padding: 24px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--card);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--gold);
  color: var(--on-gold);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.06);
}

.button:active {
  opacity: 0.75;
}

.button:disabled {
  opacity: 0.5;
  cursor: default;
}

.button.outline {
  border-color: var(--outline);
  background: none;
  color: var(--text);
}

.button.danger {
  border-color: var(--danger);
  background: none;
  color: var(--danger);
}

.button.plain {
  padding-inline: 8px;
  background: none;
  color: var(--gold-text);
  font-weight: 500;
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--gold-tint);
}

.notice[role='alert'] {
  background: color-mix(in srgb, var(--danger) 14%, transparent);
}

.quiet {
  color: var(--quiet);
}
