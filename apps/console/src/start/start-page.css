.start-column {
  max-width: 1040px;
  margin: 0 auto;
  padding: 0 16px;
}

.start-hero {
  padding: 32px 0 88px;
  background: var(--navy);
  color: var(--text);
}

.start-hero .start-column {
  display: flex;
  align-items: center;
  gap: 32px;
}

.start-pitch {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.start-pitch h1 {
  margin-top: 16px;
  font-size: clamp(1.875rem, 5vw, 3rem);
  line-height: 1.12;
}

.start-pitch > p {
  max-width: 30em;
  color: var(--quiet);
  font-size: 1.125rem;
}

.start-brand {
  display: flex;
  align-items: center;
  gap: 12px;
}

.start-badge {
  padding: 2px 12px;
  border: 1px solid var(--gold);
  border-radius: 999px;
  color: var(--gold);
  font-size: 0.875rem;
  font-weight: 500;
}

.start-picture {
  width: 44%;
  mask-image: radial-gradient(closest-side, #000000 92%, transparent 125%);
}

.start-main {
  display: grid;
  gap: 16px;
  margin-top: -56px;
  padding-bottom: 48px;
}

.start-doors,
.start-details {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 280px), 1fr));
  gap: 16px;
}

.start-doors .card {
  color: var(--text);
  text-decoration: none;
}

.start-doors .card:first-child {
  border-color: var(--gold);
  background: var(--gold);
  color: var(--on-gold);
}

.start-doors .card:hover {
  border-color: var(--gold-text);
}

.start-doors .card:active {
  filter: brightness(0.92);
}

.start-doors h2 {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;
  font-size: 1.5rem;
}

.start-doors svg {
  width: 24px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.start-details {
  gap: 32px 48px;
  margin-top: 24px;
  font-size: 0.875rem;
}

.start-details dl div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  padding: 10px 0;
  border-top: 1px solid var(--hairline);
}

.start-details dd {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: end;
  gap: 4px 8px;
  margin: 0;
  text-align: end;
}

.start-details code {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--gold-tint);
  font: inherit;
  font-variant-numeric: tabular-nums;
  user-select: all;
}

@media (max-width: 719px) {
  .start-picture {
    display: none;
  }
}
