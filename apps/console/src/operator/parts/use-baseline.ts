import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { isOutdated } from '../server-data';

/**
 * What a form's edits started from, which is what its save is checked against. Once a save is refused
 * as outdated, the form takes in the other operator's changes and keeps the fields that were edited here.
 */
export function useBaseline<Saved, Typed extends FieldValues, Output>(
  { reset }: UseFormReturn<Typed, unknown, Output>,
  saved: Saved,
  saveError: Error | null,
  asTyped: (saved: Saved) => Typed | DefaultValues<Typed>,
): [baseline: Saved, onSaved: (saved: Saved) => void] {
  const [baseline, setBaseline] = useState(saved);
  if (isOutdated(saveError) && baseline !== saved) setBaseline(saved);
  useEffect(() => reset(asTyped(baseline), { keepDirtyValues: true }), [reset, asTyped, baseline]);

  function onSaved(reply: Saved): void {
    reset(asTyped(reply));
    setBaseline(reply);
  }
  return [baseline, onSaved];
}
