import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { SetupError } from '../../config/setup-error';
import type { PaymentGateway } from './gateway';

const methods = [
  'startCardSetup',
  'readCardSetup',
  'forgetCard',
  'authorise',
  'capture',
  'void',
  'charge',
  'refund',
] as const satisfies (keyof PaymentGateway)[];

/** Loads an operator's module, whose default export is a function that returns their gateway. */
export async function loadGateway(file: string): Promise<PaymentGateway> {
  try {
    const module: { default?: unknown } = await import(pathToFileURL(path.resolve(file)).href);
    if (typeof module.default !== 'function') throw new Error('its default export is not a function');
    const gateway: PaymentGateway = await module.default();
    const missing = methods.filter((method) => typeof gateway?.[method] !== 'function');
    if (missing.length > 0) throw new Error(`it lacks ${missing.join(', ')}`);
    return gateway;
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new SetupError(`The payment gateway in ${file} can't be used: ${reason}`, { cause: error });
  }
}
