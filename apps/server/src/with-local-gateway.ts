import type { Overrides } from './create-context';
import { serveCardPage } from './features/payments/local-gateway/card-page';
import { createLocalGateway } from './features/payments/local-gateway/local-gateway';

/** Turns the local gateway on, with anything else that is overridden. No setting can: only code calls this. */
export function withLocalGateway<Given extends Overrides>(overrides: Given): Given {
  return {
    ...overrides,
    services: { gateway: createLocalGateway, ...overrides.services },
    extraFeatures: [{ http: serveCardPage }, ...(overrides.extraFeatures ?? [])],
  };
}
