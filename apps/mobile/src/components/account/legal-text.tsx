import type { ReactElement } from 'react';

import { AppText } from '@/components/common/app-text';

/** An operator's long text, a paragraph at a time, so that a screen reader can step through it. */
export function LegalText({ text }: { text: string }): ReactElement {
  return (
    <>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <AppText key={index} selectable>
          {paragraph}
        </AppText>
      ))}
    </>
  );
}
