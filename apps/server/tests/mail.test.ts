import { once } from 'node:events';
import { defaultServiceDetails } from '@ride/contract';
import { PASSWORD, signInSteps } from '@ride/test-kit/sign-in-steps';
import { startTestServer } from '@ride/test-kit/test-server';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

const MINUTE = 60_000;
const email = 'ana@example.org';
const refusal = (responseCode: number, text: string) => Object.assign(new Error(text), { responseCode });

/** A real SMTP server on loopback. `faults` names the steps at which it refuses, or hangs. */
async function startMailServer() {
  const inbox = [];
  const faults: Partial<Record<'connect' | 'sender' | 'recipient' | 'data', Error | 'hang'>> = {};
  const answer = (step, done) => faults[step] !== 'hang' && done(faults[step]);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => answer('connect', done),
    onMailFrom: (_address, _session, done) => answer('sender', done),
    onRcptTo: (_address, _session, done) => answer('recipient', done),
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      if (!faults.data) inbox.push(mail);
      answer('data', done);
    },
  });
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  onTestFinished(stop);
  return { inbox, faults, stop, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

async function mailScene(query = '') {
  const smtp = await startMailServer();
  const config = { smtpUrl: smtp.url + query, mailFrom: 'rides@example.org', publicUrl: 'http://localhost' };
  const server = await startTestServer({ config });
  await server.settle();
  const operator = await server.operator();
  const steps = signInSteps(server);
  const codeOf = async (reply) => (await (await reply).json()).code;
  return {
    ...{ smtp, server, operator, steps },
    submit: (form, address = email) => codeOf(steps.submit(form, address)),
    askForReset: (address) => codeOf(steps.post('/auth/request-password-reset', { email: address })),
    async expectMail(mail) {
      const health = await fetch(`${server.url}/health`);
      expect([health.status, await health.json()]).toEqual([200, { status: 'ok', problems: [], mail }]);
      expect((await operator.api.getFirstRun()).mail).toBe(mail);
    },
  };
}

test('a mail is delivered in the reader’s language and the service’s name, and its link confirms', async () => {
  const { smtp, server, operator, steps, submit, expectMail } = await mailScene();
  const name = 'Moto <Ñ> & Co\r\nBcc: x@example.org';
  await operator.api.saveServiceDetails({ ...defaultServiceDetails, name, supportPhone: '030 23125000' });
  const oauth_query = (await steps.authorise()).search.slice(1);
  const form = { email, password: PASSWORD, oauth_query };
  await steps.post('/auth/sign-up/email', form, { 'accept-language': 'fr,es-CO;q=0.9,en;q=0.8' });

  const [mail] = smtp.inbox;
  expect([smtp.inbox.length, mail.to.text, mail.bcc, mail.html]).toEqual([1, email, undefined, false]);
  expect(mail.subject).toBe('Moto <Ñ> & Co Bcc: x@example.org: Confirma tu correo');
  expect(mail.from.value).toEqual([
    { name: 'Moto <Ñ> & Co Bcc: x@example.org', address: 'rides@example.org' },
  ]);
  expect(mail.text).toContain('Soporte: +49 30 23125000');
  const link = new URL(/http\S+/.exec(mail.text)![0]);
  const confirmed = await fetch(server.url + link.pathname + link.search, { redirect: 'manual' });
  expect(confirmed.headers.get('location')).toBe('/sign-in?verified=1&app=phone');
  expect(await submit('sign-in')).toBeUndefined();
  expect((await operator.api.listUsers({ query: email })).items[0].emailConfirmed).toBe(true);
  await expectMail('working');
});

test('an address that is refused is told so, and mail still counts as working', async () => {
  const { smtp, submit, expectMail } = await mailScene();
  smtp.faults.recipient = refusal(550, '5.1.1 No such user');
  expect(await submit('sign-up')).toBe('MAIL_REFUSED');
  await expectMail('working');
});

test.each([
  ['refuses connections', 'connect', refusal(421, 'Try later')],
  ['refuses the sender', 'sender', refusal(550, 'Unknown sender')],
  ['does not relay', 'recipient', refusal(554, '5.7.1 Relaying denied')],
  ['hangs before its greeting', 'connect', 'hang'],
  ['hangs after the message', 'data', 'hang'],
])('when the mail server %s, sign-up says so, and a second try gets through', async (_, step, fault) => {
  const { smtp, operator, submit, expectMail } = await mailScene('?greetingTimeout=2000&socketTimeout=2000');
  smtp.faults[step] = fault;
  expect(await submit('sign-up')).toBe('MAIL_FAILED');
  await expectMail('failing');
  expect((await operator.api.listUsers({ query: email })).items).toMatchObject([{ emailConfirmed: false }]);

  smtp.faults[step] = undefined;
  expect(await submit('sign-in')).toBe('EMAIL_NOT_VERIFIED');
  expect(smtp.inbox.map(({ subject }) => subject)).toEqual(['Bike Car Ride: Confirm your address']);
  await expectMail('working');
});

test('by default a hanging mail server is given up on, and holds up nobody else', async () => {
  const { smtp, operator, submit } = await mailScene();
  smtp.faults.connect = 'hang';
  const signUp = submit('sign-up');
  await expect
    .poll(async () => (await operator.api.listUsers({ query: email })).items, { timeout: 9000 })
    .toHaveLength(1);
  await operator.api.confirmEmergencyNumber({ number: '112' });
  expect(await signUp).toBe('MAIL_FAILED');
});

test('with the mail server down, a known address and an unknown one get the same answer', async () => {
  const { smtp, operator, submit, askForReset } = await mailScene();
  await smtp.stop();
  for (const address of [operator.details.email, email]) {
    expect(await askForReset(address)).toBe('MAIL_FAILED');
    expect(await submit('sign-up', address)).toBe('MAIL_FAILED');
  }
});

test('a mail server that goes and comes back shows in health with nobody signing up', async () => {
  const { smtp, server, expectMail } = await mailScene();
  smtp.faults.connect = refusal(421, 'Try later');
  await server.advance(5 * MINUTE);
  await expectMail('failing');
  smtp.faults.connect = undefined;
  await server.advance(5 * MINUTE);
  await expectMail('working');
});

test('an earlier sign-up that was never confirmed is in Users after a restart', async () => {
  const { server, operator, submit } = await mailScene();
  await submit('sign-up');
  const [{ id }] = (await operator.api.listUsers({ query: email })).items;
  await server.ctx.db.deleteFrom('user_words').where('userId', '=', id).execute();
  await server.ctx.db.deleteFrom('users').where('id', '=', id).execute();
  await server.restart();
  expect((await operator.api.listUsers({ query: email })).items).toMatchObject([{ emailConfirmed: false }]);
});
