/** Turns a code such as `ride.distance_billed` into "Ride distance billed". */
export function humanize(code: string): string {
  const words = code.replace(/[._]/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function nameOrDeleted(name: string | null): string {
  return name ?? 'Deleted account';
}
