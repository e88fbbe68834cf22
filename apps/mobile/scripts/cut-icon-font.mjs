// Cuts the icons that the app uses out of Material Community Icons, whose whole font weighs 1.3 MB.
// `npm run icons -- NAME…` adds icons, and drops those that src/ no longer names.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const readVendored = (file) => readFileSync(new URL(import.meta.resolve(`${vendor}/${file}`)));
const inApp = (file) => new URL(`../${file}`, import.meta.url);

const everyGlyph = JSON.parse(readVendored('glyphmaps/MaterialCommunityIcons.json'));
const added = process.argv.slice(2);
const unknown = added.filter((name) => !Object.hasOwn(everyGlyph, name));
if (unknown.length > 0) {
  console.error(`Material Community Icons has no ${unknown.join(', ')}.`);
  process.exit(1);
}

const source = readdirSync(inApp('src'), { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(inApp(`src/${file}`), 'utf8'))
  .join();
const kept = Object.keys(JSON.parse(readFileSync(inApp('assets/icon-glyphs.json')))).filter((name) =>
  new RegExp(`['"]${name}['"]`).test(source),
);
const glyphs = Object.fromEntries([...kept, ...added].sort().map((name) => [name, everyGlyph[name]]));

const font = await subsetFont(
  readVendored('Fonts/MaterialCommunityIcons.ttf'),
  String.fromCodePoint(...Object.values(glyphs)),
);
writeFileSync(inApp('assets/icon-glyphs.ttf'), font);
writeFileSync(inApp('assets/icon-glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
console.log(`The font has ${Object.keys(glyphs).length} icons in ${font.length} bytes.`);
