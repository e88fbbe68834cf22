export * from './cheating-drivers';
export * from './cheating-riders';
export * from './phone';
export * from './road-movement';
export * from './simulated-driver';
export * from './simulated-rider';
export * from './simulation';
export * from './straight-movement';
export type { Town, WaitingDriver } from './town';
