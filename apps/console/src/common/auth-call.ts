import { queryOptions } from '@tanstack/react-query';

import { messages, strings } from '../locales';

interface AuthReply {
  /** Where to send someone who has signed in for the app. */
  url?: string;
  /** Whether the server can send mail. */
  mail?: boolean;
  /** The link that opens the phone app. */
  phoneApp?: string;
  code?: string;
}

const sentences: Partial<Record<string, string>> = { ...strings.problems.refusal, ...messages.refusals };

/** A refusal, in the reader's language. The server's own message is English, and meant for programs. */
export class AuthRefusal extends Error {
  constructor(readonly code = '') {
    super(sentences[code] ?? strings.problems.unknown);
  }
}

/** Calls a path such as `/auth/sign-out`, by POST if there is a body. Throws a sentence for the user. */
export async function authCall(path: string, body?: object): Promise<AuthReply> {
  let response: Response;
  let reply: AuthReply;
  try {
    response = await fetch(path, {
      signal: AbortSignal.timeout(30_000),
      ...(body && {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),
    });
    reply = (await response.json()) ?? {};
  } catch (cause) {
    throw new Error(messages.unreachable, { cause });
  }
  if (!response.ok) throw new AuthRefusal(reply.code);
  return reply;
}

export const signInOptionsQuery = queryOptions({
  queryKey: ['sign-in-options'],
  queryFn: () => authCall('/auth/options'),
});
