// The values are JSON so that the phone build's config and the icon script can read them too.
import colours from './colours.json';

/** `outline` edges a field, and stands out more than a `hairline`. `inverse` is text on `danger`, `success` or `text`. */
export type Palette = typeof colours.light;

export const palettes: Record<'light' | 'dark', Palette> = {
  light: colours.light,
  dark: { ...colours.light, ...colours.dark },
};

/** Muted, so that the route and the pins stand out. Google's map on phones takes the same colours. */
export const mapColours: Record<'light' | 'dark', typeof colours.map.light> = colours.map;
export type MapColours = typeof mapColours.light;

function customProperties(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, colour]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${colour};`)
    .join(' ');
}

/** For web pages: `goldText` is `--gold-text`. An element of class `dark` is dark in either scheme. */
export function paletteCss(): string {
  const [light, dark] = [customProperties(palettes.light), customProperties(palettes.dark)];
  return `:root { color-scheme: light dark; --navy: ${palettes.dark.page}; ${light} }
@media (prefers-color-scheme: dark) { :root { ${dark} } }
.dark { ${dark} }`;
}
