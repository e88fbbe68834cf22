export { createLocalGateway, enterTestCard } from './local-gateway';
export { testCards } from './test-cards';
