/** The start of a ride's id, short enough to read out: `3F9A-12C4`. It is not unique, so a search may find two. */
export function rideNumber(rideId: string): string {
  const digits = rideId.replaceAll('-', '').toUpperCase();
  return `${digits.slice(0, 4)}-${digits.slice(4, 8)}`;
}

/** How the ids begin that a typed ride number stands for. Null if the text is not one. */
export function rideIdPrefix(typed: string): string | null {
  const digits = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s#\p{Pd}\p{Cf}]/gu, '')
    .replaceAll('o', '0')
    .replace(/[il]/g, '1');
  return /^[\da-f]{8}$/.test(digits) ? digits : null;
}
