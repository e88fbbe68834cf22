import type { MouseEvent } from 'react';

/** Drops the second half of a double click, which would land on whatever the first has put under the pointer. */
export function dropRepeatedClick(event: MouseEvent): void {
  if (event.detail < 2 || !(event.target instanceof Element) || !event.target.closest('.button, a')) return;
  event.preventDefault();
  event.stopPropagation();
}
