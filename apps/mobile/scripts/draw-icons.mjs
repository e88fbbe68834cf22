// Draws the icon, splash mark and favicon in assets/, and the web build's icons in public/.
// Run with `node scripts/draw-icons.mjs`.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const { light, dark } = createRequire(import.meta.url)('@ride/client/colours.json');

// Two wheels joined by a bend in the road.
const mark = `<g fill="none" stroke="${light.gold}" stroke-width="7" stroke-linecap="round">
  <circle cx="29" cy="68" r="9"/><circle cx="71" cy="32" r="9"/>
  <path d="M38 68h21a9 9 0 0 0 0-18H41a9 9 0 0 1 0-18h21"/></g>`;

const navy = `<rect x="-10" y="-10" width="120" height="120" fill="${dark.page}"/>`;
const pictures = [
  ['assets/icon', 1024, '0 0 100 100', navy],
  ['public/icon-192', 192, '-5 -5 110 110', navy],
  ['public/icon-512', 512, '-5 -5 110 110', navy],
  ['assets/mark', 1024, '-20 -20 140 140', ''],
  [
    'assets/favicon',
    64,
    '5 5 90 90',
    `<rect x="5" y="5" width="90" height="90" rx="20" fill="${dark.page}"/>`,
  ],
];

for (const [name, size, viewBox, ground] of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${ground}${mark}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../${name}.png`, import.meta.url)));
}
