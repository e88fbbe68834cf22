import { createInterface } from 'node:readline';
import { Command, InvalidArgumentError } from 'commander';
import { loadConfig, originOf } from '../config/config';
import { SetupError } from '../config/setup-error';
import { checkGateway } from '../features/payments/check-gateway';
import { loadGateway } from '../features/payments/load-gateway';
import { CARD_ADDED_PATH } from '../features/payments/pages/card-added';
import { systemRandom } from '../runtime/random';

function readAmount(typed: string): number {
  if (/^\d{1,9}$/.test(typed) && Number(typed) >= 4) return Number(typed);
  throw new InvalidArgumentError('It must be a whole number of minor units, 4 or more.');
}

function readCurrency(typed: string): string {
  if (/^[a-z]{3}$/i.test(typed)) return typed.toUpperCase();
  throw new InvalidArgumentError('It must be a three-letter code, such as EUR.');
}

async function enterCard(url: string): Promise<void> {
  console.log(`Enter a test card that pays on this page, then press Enter here:\n${url}`);
  const lines = createInterface({ input: process.stdin });
  await lines[Symbol.asyncIterator]().next();
  lines.close();
}

async function check(
  module: string | undefined,
  options: { currency: string; amount: number },
): Promise<void> {
  const config = loadConfig({ paymentGateway: module }, process.env);
  if (!config.paymentGateway) throw new SetupError('Name the gateway module, or set PAYMENT_GATEWAY.');
  const results = checkGateway({
    ...options,
    gateway: await loadGateway(config.paymentGateway),
    returnUrl: `${originOf(config, config.port)}${CARD_ADDED_PATH}`,
    newKey: systemRandom.id,
    enterCard,
  });
  for await (const { rule, problem } of results) {
    console.log(problem === null ? `ok    ${rule}` : `FAIL  ${rule}\n      ${problem}`);
    if (problem !== null) process.exitCode = 1;
  }
}

export function gatewayCommand(): Command {
  const gateway = new Command('gateway').description('work with a payment gateway');
  gateway
    .command('check')
    .description("test a gateway module. It holds, charges and refunds, so use the processor's sandbox")
    .argument('[module]', 'the module file (default: PAYMENT_GATEWAY)')
    .option('--currency <code>', "the city's currency", readCurrency, 'EUR')
    .option('--amount <minor units>', 'the size of each hold and charge', readAmount, 1000)
    .action(check);
  return gateway;
}
