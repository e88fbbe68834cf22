import { useEffect, useRef } from 'react';

// The app has one address, so the browser's Back would leave it, and close it once it is installed. Each screen or
// sheet that can be closed therefore gets an entry in the history.

interface Layer {
  steps: number;
  onBack: () => void;
}

/** From the bottom up. */
const layers = new Set<{ current: Layer }>();
const storedDepth = (): number => history.state?.depth ?? 0;
let depth = storedDepth();

function addMissingEntries(): void {
  const needed = [...layers].reduce((sum, layer) => sum + layer.current.steps, 0);
  while (depth < needed) history.pushState({ depth: ++depth }, '');
}

addEventListener('popstate', () => {
  const isBack = storedDepth() < depth;
  depth = storedDepth();
  if (!isBack) return;
  const top = [...layers].findLast((layer) => layer.current.steps > 0);
  // What was closed by a tap has left its entry behind.
  if (!top) return history.back();
  top.current.onBack();
  // It may have stayed open, to ask about unsaved text.
  setTimeout(addMissingEntries, 100);
});

/** Has the browser's Back call `onBack`, which can go back `steps` times, unless a later layer is open. */
export function useBrowserBack(steps: number, onBack: () => void): void {
  const layer = useRef({ steps, onBack });
  useEffect(() => {
    layers.add(layer);
    return () => void layers.delete(layer);
  }, []);
  useEffect(() => {
    layer.current = { steps, onBack };
    addMissingEntries();
  });
}
