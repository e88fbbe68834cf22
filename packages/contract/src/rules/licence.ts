export const LICENCE_WARNING_DAYS = 30;

const DAY_MS = 86_400_000;

/** A date, as YYYY-MM-DD, so many days on. */
export function daysAfter(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** A licence holds through its last day. Both dates are the city's. */
export function licenceState(expiresOn: string | null, today: string): 'valid' | 'expiring' | 'expired' {
  if (expiresOn === null || expiresOn > daysAfter(today, LICENCE_WARNING_DAYS)) return 'valid';
  return expiresOn < today ? 'expired' : 'expiring';
}
