import type { Config } from './config';

const LOOPBACK = /^(localhost|127\.[\d.]+|::1)$/;

/** Settings that let the server start, and that a service with real users should not have. */
export function warningsAbout({ host, publicUrl, trustedProxies, rateLimits, devOrigin }: Config): string[] {
  const isEncrypted = publicUrl?.startsWith('https:');
  return [
    !LOOPBACK.test(host) &&
      !isEncrypted &&
      'Other machines can connect, and PUBLIC_URL is not https: passwords and positions travel unencrypted.',
    !LOOPBACK.test(host) &&
      !publicUrl &&
      'PUBLIC_URL is not set, so trip links and the web app’s sign-in work only on this machine.',
    isEncrypted &&
      !trustedProxies &&
      'TRUSTED_PROXIES is not set, so everyone behind the proxy shares the rate limits of one address.',
    !rateLimits && 'RATE_LIMITS is off, so nothing slows the guessing of passwords.',
    devOrigin && 'DEV_ORIGIN is set, so a page on localhost can sign users in.',
  ].filter((warning) => typeof warning === 'string');
}
