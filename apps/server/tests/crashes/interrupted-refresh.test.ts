import { oauth } from '@ride/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { issueTokens } from '../../src';
import { signInSteps } from '@ride/test-kit/sign-in-steps';
import { postgresUrl } from '@ride/test-kit/test-database';
import { startTestServer } from '@ride/test-kit/test-server';

const STORING_THE_ANSWER = 'update of "rotationReplayResponse" on "oauthRefreshToken"';

/** Refreshes once while the database refuses one kind of write. */
async function refreshFailingAt(write: string) {
  const server = await startTestServer({ logTo: { write: () => undefined } });
  const { refreshToken } = await issueTokens(server.ctx, (await server.rider()).id);
  const steps = signInSteps(server);
  await sql
    .raw(`create trigger fault before ${write} begin select raise(abort, 'No room'); end`)
    .execute(server.ctx.db);
  const first = await steps.refresh(refreshToken);
  await sql`drop trigger fault`.execute(server.ctx.db);
  return { server, steps, refreshToken, first };
}

describe.skipIf(postgresUrl)('a refresh that is cut off', () => {
  test.each(['insert on "oauthRefreshToken"', 'insert on "oauthAccessToken"', STORING_THE_ANSWER])(
    'at %s leaves the phone signed in',
    async (write) => {
      const { server, steps, refreshToken, first } = await refreshFailingAt(write);
      expect(first.status === 200 || first.status >= 500).toBe(true);
      const tokens = await (await steps.refresh(refreshToken)).json();
      const headers = { authorization: `Bearer ${tokens.access_token}` };
      expect((await fetch(`${server.url}/v1/me`, { headers })).status).toBe(200);
    },
  );

  test('does not bring back a sign-in that was revoked since', async () => {
    const { steps, refreshToken, first } = await refreshFailingAt(STORING_THE_ANSWER);
    const { refresh_token: token } = await first.json();
    expect((await steps.postForm(oauth.revokePath, { token })).status).toBe(200);
    expect(await (await steps.refresh(refreshToken)).json()).toMatchObject({ error: 'invalid_grant' });
  });
});
