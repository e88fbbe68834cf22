export * from './languages';
export * from './strings';
