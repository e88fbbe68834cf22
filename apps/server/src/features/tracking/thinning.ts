/** The app sends a fix every 2.5 s. One a second is taken, with room for those that arrive in a bunch. */
export const SLOT_MS = 5000;
const FIXES_PER_SLOT = 5;

/** A filter that passes a ride's fixes until their slot of time is full, counting those that are `stored` already. */
export function thinner(stored: readonly { at: number }[] = []): (fix: { at: number }) => boolean {
  const counts = new Map<number, number>();
  const fits = ({ at }: { at: number }): boolean => {
    const slot = Math.floor(at / SLOT_MS);
    const count = (counts.get(slot) ?? 0) + 1;
    counts.set(slot, count);
    return count <= FIXES_PER_SLOT;
  };
  stored.forEach(fits);
  return fits;
}
