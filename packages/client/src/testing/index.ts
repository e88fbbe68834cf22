export { FakeServer, type FakePerson } from './fake-server';
export { fakePlaces, type FakeClock } from './fake-state';
export { ScriptedSocket } from './scripted-socket';
