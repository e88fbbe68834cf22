import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { type PaymentGateway, withLocalGateway } from '../../src';
import { checkGateway } from '../../src/features/payments/check-gateway';
import { loadGateway } from '../../src/features/payments/load-gateway';
import { submitCard } from '@ride/test-kit/money';
import { startTestServer } from '@ride/test-kit/test-server';

async function runCheck(alter: (gateway: PaymentGateway) => Partial<PaymentGateway>) {
  const { ctx } = await startTestServer(withLocalGateway({}));
  const results = [];
  for await (const result of checkGateway({
    gateway: { ...ctx.gateway!, ...alter(ctx.gateway!) },
    currency: 'EUR',
    amount: 1001,
    returnUrl: 'http://localhost/card-added',
    newKey: randomUUID,
    enterCard: async (url) => void (await submitCard(url, '4242424242424242')),
  })) {
    results.push(result);
  }
  return results;
}

test('the local gateway keeps every rule of the contract', async () => {
  expect((await runCheck(() => ({}))).map(({ problem }) => problem)).toEqual(Array(7).fill(null));
});

test.each<[string, Parameters<typeof runCheck>[0], RegExp]>([
  [
    'ignores keys',
    (real) => ({ charge: (call) => real.charge({ ...call, key: randomUUID() }) }),
    /repeated charge/,
  ],
  [
    'captures anything',
    () => ({ capture: async ({ key }) => ({ status: 'approved', ref: key }) }),
    /above the hold/,
  ],
  [
    'refunds anything',
    () => ({ refund: async ({ key }) => ({ status: 'approved', ref: key }) }),
    /refunds stop/,
  ],
  ['answers in its own words', () => ({ void: async () => ({ ok: true }) as never }), /or void/],
])('the check finds a gateway that %s', async (_, alter, rule) => {
  const broken = (await runCheck(alter)).filter(({ problem }) => problem !== null);
  expect(broken.map((result) => result.rule).join('\n')).toMatch(rule);
});

async function writeModule(source: string) {
  const folder = await mkdtemp(path.join(tmpdir(), 'ride-gateway-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const paymentGateway = path.join(folder, 'gateway.mjs');
  await writeFile(paymentGateway, source);
  return paymentGateway;
}

test("the operator's module turns cards on", async () => {
  const paymentGateway = await writeModule(`
    const no = async () => ({ status: 'declined', reason: 'no' });
    export default async () => ({
      startCardSetup: async ({ key }) => ({ setupRef: key, url: 'https://pay.example.org/card' }),
      readCardSetup: async () => ({ ref: 'card_1', brand: 'Visa', last4: '4111111111111111' }),
      forgetCard: no, authorise: no, capture: no, void: no, charge: no, refund: no,
    });`);
  const server = await startTestServer({ config: { paymentGateway } });
  const { api } = await server.rider();
  const { setupId, url } = await api.startCardSetup({ returnTo: 'web' });

  expect((await api.getCity()).cardsAccepted).toBe(true);
  expect(url).toBe('https://pay.example.org/card');
  await expect(api.finishCardSetup({ setupId }), 'a whole number is never stored').rejects.toMatchObject({
    code: 'card_unconfirmed',
  });
});

test('a module that lacks a method is refused, by name', async () => {
  const file = await writeModule('export default () => ({ authorise() {} });');
  await expect(loadGateway(file)).rejects.toThrow(/can't be used: it lacks startCardSetup, .* refund/);
});
