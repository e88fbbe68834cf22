import type { Overrides } from '../../../create-context';
import { serveCardPage } from './card-page';
import { createLocalGateway } from './local-gateway';

export { createLocalGateway, enterTestCard } from './local-gateway';
export { type TestCardKind, testCards } from './test-cards';

/** Turns the local gateway on, with anything else that is overridden. No setting can: only code calls this. */
export function withLocalGateway<Given extends Overrides>(overrides: Given): Given {
  return {
    ...overrides,
    services: { gateway: createLocalGateway, ...overrides.services },
    extraFeatures: [{ http: serveCardPage }, ...(overrides.extraFeatures ?? [])],
  };
}
