import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { oauth } from '@ride/contract';
import { expect, test } from 'vitest';
import { PASSWORD, signInSteps } from '@ride/test-kit/sign-in-steps';
import { checkedApi } from '@ride/test-kit/test-person';
import { startTestServer } from '@ride/test-kit/test-server';

test('overlapping sign-ins each keep their own person, state, redirect and verifier', async () => {
  const server = await startTestServer();
  const steps = signInSteps(server);
  const rider = () => server.rider({ password: PASSWORD });
  const [riders, outsider] = [[await rider(), await rider(), await rider(), await rider()], await rider()];
  const operator = await server.operator({ password: PASSWORD });

  const signInToApp = async ({ id, details }, index: number) => {
    const verifier = String(index).repeat(43);
    const redirect = index % 2 ? oauth.phoneRedirect : `${server.url}/app/`;
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    const changes = { state: id, redirect_uri: redirect, code_challenge: challenge };
    const response = await steps.submit('sign-in', details.email, PASSWORD, changes);
    const { url } = await response.json();
    const { state, code } = Object.fromEntries(new URL(url).searchParams);
    expect([url.split('?')[0], state, response.headers.getSetCookie()]).toEqual([redirect, id, []]);
    const tokens = await (
      await steps.exchange(code, { code_verifier: verifier, redirect_uri: redirect })
    ).json();
    expect((await checkedApi(server.url, tokens.access_token).getAccount()).id).toBe(id);
  };
  const signInToConsole = async ({ details }) => {
    const response = await steps.post('/auth/sign-in/email', { email: details.email, password: PASSWORD });
    return [response.status, (await response.json()).url, response.headers.getSetCookie().length > 0];
  };

  const signIns = Promise.all([
    signInToConsole(operator),
    signInToConsole(outsider),
    ...riders.map(signInToApp),
  ]);
  let isOver = false;
  const ended = Promise.allSettled([signIns]).then(() => (isOver = true));
  // Quick calls keep beginning and ending while the slow ones wait for their password's hash.
  while (!isOver) await steps.authorise({ state: 'a bystander' }).then(() => nextTurn());
  await ended;
  expect((await signIns).slice(0, 2)).toEqual([
    [200, undefined, true],
    [403, undefined, false],
  ]);
});
