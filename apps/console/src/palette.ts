import { paletteCss } from '@ride/client/palette';

// A constructed sheet, since the content security policy takes no inline styles.
const sheet = new CSSStyleSheet();
sheet.replaceSync(paletteCss());
document.adoptedStyleSheets = [sheet];
