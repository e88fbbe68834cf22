import type { ComponentProps, ReactElement } from 'react';

import { AppText } from './app-text';

/** In characters. On a small phone, a longer amount in that type would break between two digits. */
const MAX_LENGTH = { huge: 7, display: 10 };

type Props = ComponentProps<typeof AppText> & {
  amount: string;
  /** To be read at arm's length, or shown to someone else. */
  huge?: boolean;
};

/** A screen's main amount of money, as large as its length allows. */
export function HeadlineAmount({ amount, huge, ...rest }: Props): ReactElement {
  if (huge && amount.length <= MAX_LENGTH.huge)
    return (
      <AppText kind="huge" maxFontSizeMultiplier={1} {...rest}>
        {amount}
      </AppText>
    );
  return (
    <AppText kind={amount.length > MAX_LENGTH.display ? 'title' : 'display'} weight="semibold" {...rest}>
      {amount}
    </AppText>
  );
}
