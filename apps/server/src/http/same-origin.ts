import type { IncomingHttpHeaders } from 'node:http';

/**
 * Whether a browser made this request for a page of another origin. Browsers send cookies with
 * such requests unasked, so they must not act as the person who is signed in.
 */
export function isCrossOrigin(headers: IncomingHttpHeaders, ownOrigin: string): boolean {
  const site = headers['sec-fetch-site'];
  if (site !== undefined) return site !== 'same-origin' && site !== 'none';
  const { origin, host } = headers;
  return origin !== undefined && ![ownOrigin, `http://${host}`, `https://${host}`].includes(origin);
}
