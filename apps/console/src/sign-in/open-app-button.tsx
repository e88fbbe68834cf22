import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { signInOptionsQuery } from '../common/auth-call';
import { messages } from '../locales';

/** Leads to the phone app if the mail was asked for there, and otherwise to the web build. */
export function OpenAppButton(): ReactElement {
  const isFromPhone = new URLSearchParams(location.search).get('app') === 'phone';
  const { data } = useQuery({ ...signInOptionsQuery, enabled: isFromPhone });
  return (
    <a className="button" href={(isFromPhone && data?.phoneApp) || '/app/'}>
      {messages.account.openApp}
    </a>
  );
}
