import { paletteCss } from '@ride/client/palette';

export const stylesheet = `
${paletteCss()}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 1rem/1.375 Outfit, system-ui, sans-serif; }
main { display: grid; gap: 20px; max-width: 440px; margin: auto; padding: 24px 16px 32px; }
h1 { font-size: 1.5rem; font-weight: 500; }
h2 { font-size: 1.125rem; font-weight: 500; }
p, small { color: var(--quiet); font-size: .875rem; }
header, form { display: grid; gap: 8px; min-width: 0; }
button, input { width: 100%; min-height: 52px; font: inherit; color: inherit; }
button { cursor: pointer; }
button:active { opacity: .75; }
.quiet-action { border: 0; background: none; color: var(--gold-text); font-weight: 500; }
:focus-visible { outline: 2px solid var(--gold-text); outline-offset: 2px; }

.plastic {
  display: grid; gap: 8px; padding: 20px; border: 1px solid color-mix(in srgb, var(--gold) 40%, transparent); border-radius: 24px;
  background: linear-gradient(135deg, #1b3350, var(--navy)); color: #fff;
}
.plastic::before { content: ''; width: 44px; height: 32px; margin-bottom: 24px; border-radius: 7px; background: var(--gold); }
.plastic label { color: #d9dde3; font-size: .875rem; }
.plastic input {
  padding: 0 16px; border: 1px solid var(--outline); border-radius: 26px; background: #ffffff14;
  font-variant-numeric: tabular-nums; letter-spacing: .04em; outline-color: var(--gold);
}
.plastic input::placeholder { color: #a9b1bc; }
.problem { color: var(--danger); font-weight: 500; }
.main-action { margin-top: 8px; border: 0; border-radius: 26px; background: var(--gold); color: var(--on-gold); font-weight: 600; }
.choice {
  display: grid; gap: 2px; padding: 12px 16px; border: 1px solid var(--hairline); border-radius: 16px;
  background: var(--card); text-align: left;
}
.choice:hover { border-color: var(--gold); }
.choice span { font-weight: 500; font-variant-numeric: tabular-nums; }
.alone { margin-top: 25vh; text-align: center; }
`;
