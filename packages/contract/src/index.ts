export * from './rules/geo';
export * from './rules/measured-line';
