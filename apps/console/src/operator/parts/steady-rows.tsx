import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

export type Identified = { id: string } | { userId: string } | { rideId: string };

const idOf = (item: Identified): string =>
  'id' in item ? item.id : 'userId' in item ? item.userId : item.rideId;

/** Every row that was shown keeps its place, with its latest content. New ones go at the end. */
function keepPlaces<Item extends Identified>(shown: Item[], items: Item[]): Item[] {
  return [...new Map([...shown, ...items].map((item) => [idOf(item), item])).values()];
}

interface SteadyRowsProps<Item> {
  items: Item[];
  children(items: Item[]): ReactNode;
}

/** A list that nothing but the operator's own change rearranges while the pointer is over it. */
export function SteadyRows<Item extends Identified>({
  items,
  children,
}: SteadyRowsProps<Item>): ReactElement {
  const isChanging = useIsMutating() > 0;
  const [isPointedAt, setIsPointedAt] = useState(false);
  const [last, setLast] = useState({ items, isChanging, isPointedAt, shown: items });
  if (last.items !== items || last.isChanging !== isChanging || last.isPointedAt !== isPointedAt) {
    const isHeld = isPointedAt && !isChanging && !last.isChanging;
    setLast({ items, isChanging, isPointedAt, shown: isHeld ? keepPlaces(last.shown, items) : items });
  }
  return (
    <div
      className="op-stack"
      onPointerMove={() => setIsPointedAt(true)}
      onPointerLeave={() => setIsPointedAt(false)}
    >
      {children(last.shown)}
    </div>
  );
}
