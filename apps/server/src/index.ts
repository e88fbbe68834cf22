export { type Config, type ConfigInput, loadConfig } from './config/config';
export type { Context } from './context';
export { closeContext, createContext, type Overrides, startFeatures } from './create-context';
export { createAccount } from './features/accounts/create-account';
export { enrolDriver } from './features/drivers/enrol-driver';
export { ManualTime } from './runtime/manual-time';
export { seededRandom } from './runtime/random';
export { issueTokens } from './sign-in/issue-tokens';
export { type RunningServer, startServer } from './start-server';
