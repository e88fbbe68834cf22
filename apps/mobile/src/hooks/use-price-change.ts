import { useEffect, useState } from 'react';

/** Long enough that a tap already on its way can't buy the new price. */
const noticeMs = 1500;

/** Notices when a renewed quote asks another amount for the same `subject`. */
export function usePriceChange(
  subject: string,
  amount: number | undefined,
): { before?: number; justChanged: boolean } {
  const [seen, setSeen] = useState<{
    subject: string;
    amount?: number;
    before?: number;
    justChanged: boolean;
  }>({ subject, amount, justChanged: false });
  if (seen.subject !== subject || seen.amount !== amount) {
    const before = seen.subject === subject && amount !== undefined ? seen.amount : undefined;
    setSeen({ subject, amount, before, justChanged: before !== undefined });
  }
  useEffect(() => {
    if (!seen.justChanged) return;
    const timer = setTimeout(() => setSeen({ ...seen, justChanged: false }), noticeMs);
    return () => clearTimeout(timer);
  }, [seen]);
  return seen;
}
