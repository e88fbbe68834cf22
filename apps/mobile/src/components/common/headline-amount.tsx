import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { AppText } from './app-text';

/** In characters. On a small phone, a longer amount in display type would break between two digits. */
const MAX_DISPLAY_LENGTH = 10;

/** A screen's main amount of money, as large as its length allows. */
export function HeadlineAmount({ amount, ...rest }: TextProps & { amount: string }): ReactElement {
  return (
    <AppText kind={amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'} weight="semibold" {...rest}>
      {amount}
    </AppText>
  );
}
