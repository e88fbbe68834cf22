import { useEffect, useState } from 'react';

/** Long enough that a tap already on its way can't buy the new price. */
const noticeMs = 1500;

interface PriceChange {
  before?: number;
  /** The amount is for another item than before. */
  isReplaced?: boolean;
  justChanged: boolean;
}

/** Notices when a renewed quote asks another amount for the same `subject`, or offers another `item` for it. */
export function usePriceChange(subject: string, amount: number | undefined, item?: string): PriceChange {
  const [seen, setSeen] = useState<PriceChange & { subject: string; amount?: number; item?: string }>({
    ...{ subject, amount, item },
    justChanged: false,
  });
  if (seen.subject !== subject || seen.amount !== amount || seen.item !== item) {
    const before = seen.subject === subject && amount !== undefined ? seen.amount : undefined;
    const justChanged = before !== undefined;
    setSeen({ subject, amount, item, before, justChanged, isReplaced: justChanged && seen.item !== item });
  }
  useEffect(() => {
    if (!seen.justChanged) return;
    const timer = setTimeout(() => setSeen({ ...seen, justChanged: false }), noticeMs);
    return () => clearTimeout(timer);
  }, [seen]);
  return seen;
}
