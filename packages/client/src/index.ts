export * from './api';
export * from './connection';
export * from './http-api';
export * from './live-link';
export * from './sign-in-with-password';
