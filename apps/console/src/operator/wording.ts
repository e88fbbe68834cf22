/** A code such as `ride.distance_billed` as words. */
export function inWords(code: string): string {
  const words = code.replace(/[._]/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function nameOrDeleted(name: string | null): string {
  return name ?? 'Deleted account';
}
