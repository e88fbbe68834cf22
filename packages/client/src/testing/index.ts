export { FakeServer, type FakePerson } from './fake-server';
export { fakePlaces } from './fake-state';
