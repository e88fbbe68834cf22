import { oauth } from '@ride/contract';
import type { PagesDeps } from './deps';

export const MANIFEST_PATH = `${oauth.webRedirectPath}manifest.webmanifest`;
const ICON_GROUND = '#09111C';

const iconOf = (size: number): string => `${oauth.webRedirectPath}icon-${size}.png`;

/** What a browser needs to put the web build on a home screen, under the service's name. */
export function manifestOf({ service }: PagesDeps): object {
  const { name } = service.contact;
  return {
    id: oauth.webRedirectPath,
    name,
    short_name: name,
    start_url: oauth.webRedirectPath,
    // Wider than the app, so that signing in stays in its window, whose storage iOS keeps apart.
    scope: '/',
    display: 'standalone',
    orientation: 'portrait',
    background_color: ICON_GROUND,
    theme_color: ICON_GROUND,
    icons: [192, 512].flatMap((size) =>
      ['any', 'maskable'].map((purpose) => ({
        src: iconOf(size),
        sizes: `${size}x${size}`,
        type: 'image/png',
        purpose,
      })),
    ),
  };
}

/** Added to the head of the web build. Without the `session` mark, each tab is a person of its own. */
export function appHeadOf({ isDemo }: PagesDeps): string {
  const links = `<link rel="manifest" href="${MANIFEST_PATH}"><link rel="apple-touch-icon" href="${iconOf(192)}">`;
  return isDemo ? links : `${links}<meta name="session" content="shared">`;
}
