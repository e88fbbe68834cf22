export { type Crowd, startCrowd } from './crowd';
export { type Population, seedPopulation } from './population';
export type { Acknowledged } from './scene';
export { bundleProgram, removeServerBundle, type ServerProcess, startServerProcess } from './server-process';
