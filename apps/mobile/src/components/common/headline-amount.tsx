import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { Copy } from './copy';

/** In characters. On a small phone, a longer amount in display type would break between two digits. */
const LONGEST_IN_DISPLAY = 10;

/** A screen's main amount of money, as large as its length allows. */
export function HeadlineAmount({ amount, ...rest }: TextProps & { amount: string }): ReactElement {
  return (
    <Copy kind={amount.length > LONGEST_IN_DISPLAY ? 'title' : 'display'} weight="semibold" {...rest}>
      {amount}
    </Copy>
  );
}
