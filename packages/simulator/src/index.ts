export * from './simulation';
export type { Town, WaitingDriver } from './town';
