import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { defaultServiceDetails, serviceLimits } from '@ride/contract';
import { builtPages } from '@ride/test-kit/built-pages';
import { book, refused, startRideServer } from '@ride/test-kit/ride-steps';
import { PASSWORD, signInSteps } from '@ride/test-kit/sign-in-steps';
import { startTestServer } from '@ride/test-kit/test-server';
import { describe, expect, onTestFinished, test } from 'vitest';

const details = {
  name: 'Rad & Auto',
  supportPhone: '(030) 2312-5000',
  supportEmail: ' hilfe@example.org ',
  settlingUp: 'Montags im Büro.',
  terms: '語'.repeat(serviceLimits.legalText),
  privacyPolicy: `Erstens.\r\n\r\n${'語'.repeat(serviceLimits.legalText - 20)}`,
};

describe('the service’s details', () => {
  test('are tidied, reach anyone, and outlast a restart', async () => {
    const server = await startTestServer();
    const { api } = await server.operator();
    const saved = await api.saveServiceDetails(details);
    expect(saved).toMatchObject({ supportPhone: '+49 30 23125000', supportEmail: 'hilfe@example.org' });
    expect(saved.privacyPolicy).toMatch(/^Erstens\.\n\n語/);
    await server.restart();
    const { terms, privacyPolicy, ...contact } = saved;
    expect(await server.stranger.getServiceDetails()).toEqual(saved);
    expect((await server.stranger.getCity()).service).toEqual(contact);
    expect((await api.listActions({})).items[0].action).toBe('service.saved');
  });

  test.each([
    ['name', ' ', 'required'],
    ['supportPhone', '12', 'phone_invalid'],
    ['supportEmail', 'a@example.org?bcc=b@example.org', 'email_invalid'],
    ['terms', 'x'.repeat(serviceLimits.legalText + 1), 'too_long'],
  ])('a wrong %s is named, and nothing is saved', async (field, value, problem) => {
    const { api } = await (await startTestServer()).operator();
    await expect(api.saveServiceDetails({ ...details, [field]: value })).rejects.toMatchObject({
      fields: [{ field, problem }],
    });
    expect(await api.getServiceDetails()).toEqual(defaultServiceDetails);
  });
});

test('the first-run list follows each step', async () => {
  const server = await startTestServer();
  const { api } = await server.operator();
  const steps = (isDone) => ({
    ...{ fares: isDone, emergencyNumber: isDone, supportContact: isDone, privacyPolicy: isDone },
    ...{ firstDriver: isDone, mail: 'off', startingFaresApply: true },
  });
  await server.driver({ status: 'pending' });
  await expect(api.confirmEmergencyNumber({ number: '911' })).rejects.toMatchObject(refused('invalid_input'));
  expect(await api.getFirstRun()).toEqual(steps(false));

  for (const table of (await api.listFareTables()).tables) await api.saveFareTable(table);
  await api.confirmEmergencyNumber({ number: '112' });
  await api.saveServiceDetails(details);
  await server.driver();
  expect(await api.getFirstRun()).toEqual(steps(true));
});

describe('an address that someone else took', () => {
  test('is freed for its owner, who gets nothing of the other account', async () => {
    const server = await startRideServer();
    const { submit } = signInSteps(server);
    const { api } = await server.operator();
    const email = 'owner@example.org';
    const taker = await server.rider({ email, password: 'the taker’s password' });
    expect((await submit('sign-up', email)).status).toBe(422);

    const freed = await api.freeEmail({ userId: taker.id });
    await expect(taker.api.getAccount()).rejects.toMatchObject(refused('signed_out'));
    expect((await submit('sign-up', email)).status).toBe(200);
    expect((await api.listUsers({ query: email })).items).toMatchObject([{ name: null }]);
    expect((await submit('sign-in', freed.email, 'the taker’s password')).status).toBe(200);
  });

  test('stays with an operator, and with someone on a ride', async () => {
    const server = await startRideServer();
    const { api, id } = await server.operator();
    const rider = await server.rider();
    await book(server, rider);
    await expect(api.freeEmail({ userId: id })).rejects.toMatchObject(refused('forbidden'));
    await expect(api.freeEmail({ userId: rider.id })).rejects.toMatchObject(refused('ride_active'));
  });
});

describe('signing in', () => {
  test('a domain may have any letters, and what else is wrong with an address has a code', async () => {
    const { submit } = signInSteps(await startTestServer());
    expect((await submit('sign-up', 'Info@Müller.de')).status).toBe(200);
    expect((await submit('sign-in', 'info@xn--mller-kva.de')).status).toBe(200);
    expect((await (await submit('sign-up', 'jörg@müller.de')).json()).code).toBe('EMAIL_NOT_ASCII');
    expect((await (await submit('sign-in', 'a..b@example.org')).json()).code).toBe('INVALID_EMAIL');
  });

  test('a reset link can be asked about without using it up', async () => {
    const server = await startTestServer();
    const { post } = signInSteps(server);
    const { url } = await (await server.operator()).api.issueResetLink({ userId: (await server.rider()).id });
    const token = new URL(url).searchParams.get('token');
    expect((await post('/auth/check-reset-link', { token })).status).toBe(200);
    expect((await post('/auth/reset-password', { token, newPassword: PASSWORD })).status).toBe(200);
    expect((await (await post('/auth/check-reset-link', { token })).json()).code).toBe('INVALID_TOKEN');
  });

  test('the operator’s own phone build is sent its code and its card, and no other is', async () => {
    const server = await startRideServer({ config: { appId: 'co.example.moto' } });
    const { authorise, submit } = signInSteps(server);
    const reply = await submit('sign-up', 'a@example.org', PASSWORD, {
      redirect_uri: 'co.example.moto:/signed-in',
    });
    expect((await reply.json()).url).toMatch(/^co\.example\.moto:\/signed-in\?code=/);
    expect((await authorise({ redirect_uri: 'co.example.other:/signed-in' })).search).toContain('error=');
    const { returnUrl } = await (await server.rider()).api.startCardSetup({ returnTo: 'phone' });
    expect(returnUrl).toBe('co.example.moto:/card-added');
  });
});

describe('pages', () => {
  async function pageServer() {
    const { config, remove } = builtPages();
    onTestFinished(remove);
    for (const folder of Object.values(config))
      writeFileSync(path.join(folder, 'index.html'), '<title>Old</title>');
    const server = await startTestServer({ config });
    const get = (url, accept = 'text/html') => fetch(server.url + url, { headers: { accept } });
    return { server, get };
  }

  test('carry the service’s name, as text', async () => {
    const { server, get } = await pageServer();
    const name = '</title><b>$& Co';
    await (await server.operator()).api.saveServiceDetails({ ...defaultServiceDetails, name });
    for (const url of ['/', '/privacy', '/trip/abc', '/app/', '/app/index.html'])
      expect(await (await get(url)).text()).toContain('<title>&lt;/title&gt;&lt;b&gt;$&amp; Co</title>');
    expect(await (await get('/app/manifest.webmanifest')).json()).toMatchObject({ name, start_url: '/app/' });
  });

  test('an unknown address is a page for a browser, and JSON for a program', async () => {
    const { get } = await pageServer();
    const kindOf = async (reply) =>
      `${(await reply).status} ${(await reply).headers.get('content-type').split(';')[0]}`;
    for (const url of ['/nowhere', '/old.php', '/auth/nothing', '/app/gone.html'])
      expect(await kindOf(get(url)), url).toBe('404 text/html');
    expect(await kindOf(get('/v1/nowhere'))).toBe('404 application/json');
    expect(await kindOf(get('/nowhere', '*/*'))).toBe('404 application/json');
  });
});
