import { messages } from '../locales';

interface AuthReply {
  /** Where to send someone who has signed in for the app. */
  url?: string;
  /** Whether the server can send mail. */
  mail?: boolean;
  code?: string;
  message?: string;
}

const sentences: Partial<Record<string, string>> = messages.refusals;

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
  if (!response.ok) throw new Error(sentences[reply.code ?? ''] ?? reply.message ?? messages.unreachable);
  return reply;
}
