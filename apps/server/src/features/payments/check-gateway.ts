import { deepStrictEqual } from 'node:assert';
import { z } from 'zod';
import type { GatewayAnswer, PaymentGateway } from './gateway';
import { gatewayAnswerSchema } from './gateway-calls';
import { gatewayCardSchema, gatewaySetupSchema } from './card-setups';

export interface CheckSetting {
  gateway: PaymentGateway;
  currency: string;
  /** Each hold and charge is for this much. At least 4. */
  amount: number;
  returnUrl: string;
  newKey(): string;
  /** Resolves once someone has entered a card that pays on the page at `url`. */
  enterCard(url: string): Promise<void>;
}

export interface CheckResult {
  rule: string;
  /** Null when the gateway keeps the rule. */
  problem: string | null;
}

type Call = () => Promise<GatewayAnswer>;

async function approved(call: Call): Promise<string> {
  const answer = gatewayAnswerSchema.parse(await call());
  if (answer.status === 'declined') throw new Error(`It was declined (${answer.reason}).`);
  return answer.ref;
}

async function declined(call: Call): Promise<void> {
  const { status } = gatewayAnswerSchema.parse(await call());
  if (status === 'approved') throw new Error('It approved what it must decline.');
}

/** Two at the same moment, as from two servers, and one more afterwards. One of the two may throw. */
async function approvedOnce(call: Call): Promise<string> {
  const together = await Promise.allSettled([call(), call()]);
  const ref = await approved(call);
  for (const result of together) {
    if (result.status === 'rejected') continue;
    deepStrictEqual(await approved(async () => result.value), ref, 'The same key gave different answers.');
  }
  return ref;
}

/** Each `Call` has a key of its own, which stays the same when the call is repeated. */
function rulesOfMoney(
  { gateway, currency, amount: whole, newKey }: CheckSetting,
  cardRef: string,
): Record<string, () => Promise<void>> {
  const half = Math.floor(whole / 2);
  const keyed =
    (send: (key: string) => Promise<GatewayAnswer>, key = newKey()): Call =>
    () =>
      send(key);
  const authorise = (): Call => keyed((key) => gateway.authorise({ key, cardRef, amount: whole, currency }));
  const charge = (): Call => keyed((key) => gateway.charge({ key, cardRef, amount: whole, currency }));
  const capture = (holdRef: string, amount: number): Call =>
    keyed((key) => gateway.capture({ key, holdRef, amount, currency }));
  const release = (holdRef: string): Call => keyed((key) => gateway.void({ key, holdRef }));
  const refund = (paymentRef: string, amount: number): Call =>
    keyed((key) => gateway.refund({ key, paymentRef, amount, currency }));

  return {
    async 'A repeated authorisation or void happens once'() {
      await approvedOnce(release(await approvedOnce(authorise())));
    },
    async 'A voided hold cannot be captured'() {
      const hold = await approved(authorise());
      await approved(release(hold));
      await declined(capture(hold, whole));
    },
    async 'A capture above the hold is declined, and the hold can still be voided'() {
      const hold = await approved(authorise());
      await declined(capture(hold, whole * 2));
      await approved(release(hold));
    },
    async 'A partial capture happens once, and closes the hold'() {
      const hold = await approved(authorise());
      const payment = await approvedOnce(capture(hold, half));
      await declined(capture(hold, half));
      await declined(release(hold));
      await declined(refund(payment, whole));
      await approved(refund(payment, half));
    },
    async 'A repeated charge or refund happens once, and refunds stop at what was paid'() {
      const payment = await approvedOnce(charge());
      await approvedOnce(refund(payment, half));
      await declined(refund(payment, whole));
      await approved(refund(payment, whole - half));
      await declined(refund(payment, half));
    },
    async 'A forgotten card is declined, and its payments can still be refunded'() {
      const payment = await approved(charge());
      await approvedOnce(keyed((key) => gateway.forgetCard({ key, cardRef })));
      await approved(refund(payment, whole));
      await declined(authorise());
    },
  };
}

async function addCard({ gateway, returnUrl, newKey, enterCard }: CheckSetting): Promise<string> {
  const { setupRef, url } = gatewaySetupSchema.parse(
    await gateway.startCardSetup({ key: newKey(), returnUrl }),
  );
  deepStrictEqual(await gateway.readCardSetup(setupRef), null, 'It must be null until a card is entered.');
  await enterCard(url);
  return gatewayCardSchema.parse(await gateway.readCardSetup(setupRef)).ref;
}

async function outcomeOf(rule: string, check: () => Promise<unknown>): Promise<CheckResult> {
  try {
    await check();
    return { rule, problem: null };
  } catch (error) {
    if (error instanceof z.ZodError)
      return { rule, problem: `Its answer has the wrong shape: ${z.prettifyError(error)}` };
    return { rule, problem: error instanceof Error ? error.message : String(error) };
  }
}

/** Tries every promise of `PaymentGateway`. A gateway that keeps them all ends with nothing held or paid. */
export async function* checkGateway(setting: CheckSetting): AsyncGenerator<CheckResult> {
  let cardRef = '';
  yield await outcomeOf(
    "A card is added on the gateway's page",
    async () => (cardRef = await addCard(setting)),
  );
  if (!cardRef) return;
  for (const [rule, check] of Object.entries(rulesOfMoney(setting, cardRef)))
    yield await outcomeOf(rule, check);
}
