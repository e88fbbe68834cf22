import { z } from 'zod';
import type { Operation } from '../../database/tables/payments';
import { withTimeout } from '../../runtime/with-timeout';
import type { PaymentsDeps } from './deps';
import type { GatewayAnswer, PaymentGateway } from './gateway';
import { isCardBusy, LEASE_MS } from './operations';
import { settleOperation } from './settle-operation';

/** Under the app's 8 s, so that a rider who is waiting hears of it. */
export const RIDER_WAIT_MS = 6000;
const BACKGROUND_WAIT_MS = 20_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;
const RETRIES_AT_ONCE = 50;

export const gatewayAnswerSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved'), ref: z.string().min(1) }),
  z.object({ status: z.literal('declined'), reason: z.string() }),
]);

function send(gateway: PaymentGateway, operation: Operation, currency: string): Promise<GatewayAnswer> {
  const { key, kind, targetRef, amount } = operation;
  switch (kind) {
    case 'authorise':
    case 'charge':
      return gateway[kind]({ key, cardRef: targetRef, amount, currency });
    case 'capture':
      return gateway.capture({ key, holdRef: targetRef, amount, currency });
    case 'void':
      return gateway.void({ key, holdRef: targetRef });
    case 'refund':
      return gateway.refund({ key, paymentRef: targetRef, amount, currency });
    case 'forget':
      return gateway.forgetCard({ key, cardRef: targetRef });
  }
}

/** Makes recorded calls to the gateway, and repeats each until its answer is known. */
export class GatewayCalls {
  private readonly ctx: PaymentsDeps;

  constructor(deps: Omit<PaymentsDeps, 'gatewayCalls'>) {
    // Booking one answer may need another call, such as a void after a failed capture.
    this.ctx = { ...deps, gatewayCalls: this };
  }

  async attempt(
    operation: Operation,
    waitMs = BACKGROUND_WAIT_MS,
  ): Promise<GatewayAnswer['status'] | 'unknown'> {
    const answer = await this.ask(operation, waitMs);
    if (answer) await settleOperation(this.ctx, operation, answer);
    else await this.postpone(operation);
    return answer?.status ?? 'unknown';
  }

  /** Takes over whatever has passed its deadline, whichever server began it. */
  async retryDue(): Promise<void> {
    const { db, clock } = this.ctx;
    const now = clock.now();
    const due = await db
      .selectFrom('payment_operations')
      .select('id')
      .where('retryAt', '<=', now)
      .orderBy('retryAt')
      .limit(RETRIES_AT_ONCE)
      .execute();
    if (due.length === 0) return;
    const taken = await db
      .updateTable('payment_operations')
      .set((eb) => ({ retryAt: now + LEASE_MS, attempts: eb('attempts', '+', 1) }))
      .where(
        'id',
        'in',
        due.map(({ id }) => id),
      )
      .where('retryAt', '<=', now)
      .returningAll()
      .execute();
    for (const operation of taken) clock.spawn(() => this.attempt(operation));
  }

  private async ask(operation: Operation, waitMs: number): Promise<GatewayAnswer | null> {
    const { gateway, db, city, log } = this.ctx;
    const { kind, key, cardId, attempts } = operation;
    // A deleted account's last payments must go through before the gateway drops its card.
    if (kind === 'forget' && cardId && (await isCardBusy(db, cardId))) return null;
    try {
      if (!gateway) throw new Error('No payment gateway is configured.');
      const call = send(gateway, operation, city.info.currency);
      const answer = gatewayAnswerSchema.parse(await withTimeout(this.ctx.clock, waitMs, call));
      if (answer.status === 'declined')
        log.info({ kind, key, reason: answer.reason }, 'The gateway declined');
      return answer;
    } catch (error) {
      // Only the message: a gateway's error may carry its request, and with it the operator's keys.
      const reason = error instanceof Error ? error.message : 'not an Error';
      log.warn(
        { kind, key, attempts, reason },
        'The gateway gave no clear answer; the call will be repeated',
      );
      return null;
    }
  }

  private async postpone({ id, attempts }: Operation): Promise<void> {
    const { db, clock, random } = this.ctx;
    const delay = Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
    await db
      .updateTable('payment_operations')
      .set({ retryAt: clock.now() + delay + random.below(FIRST_RETRY_MS) })
      .where('id', '=', id)
      .where('state', '=', 'pending')
      .execute();
  }
}
