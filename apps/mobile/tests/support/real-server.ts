import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

import { bindRoutes, Unreachable } from '@ride/client';
import { Refusal } from '@ride/contract';
import { FaultyLink, type LinkState } from '@ride/test-kit/faulty-link';
import type { RemoteMethods } from '@ride/test-kit/remote-server';

import { meanwhile, phone, quitApp, tellNetInfo } from './app';
import { resetPhone } from './phone';

// Fake timers would run ahead of real I/O. So each call blocks, while a thread relays it to the server's process.
const relay = `
const { port, answered, entry } = require('node:worker_threads').workerData;
const child = require('node:child_process').fork(entry, { execArgv: ['--import', 'tsx'] });
const answer = (message) => (port.postMessage(JSON.stringify(message)), Atomics.store(answered, 0, 1), Atomics.notify(answered, 0));
child.on('message', answer).on('exit', () => answer({ error: 'The server has ended.', events: [] }));
port.on('message', (request) => child.send(request)).on('close', () => child.connected && child.disconnect());
`;
const timeoutMs = 120_000;

function startRelay() {
  const { port1: port, port2 } = new MessageChannel();
  const answered = new Int32Array(new SharedArrayBuffer(4));
  const workerData = { port: port2, answered, entry: require.resolve('@ride/test-kit/remote-server') };
  const worker = new Worker(relay, { eval: true, workerData, transferList: [port2], execArgv: [] });
  return {
    send(request: object) {
      Atomics.store(answered, 0, 0);
      port.postMessage(request);
      if (Atomics.wait(answered, 0, 0, timeoutMs) === 'timed-out')
        throw new Error('The server did not answer.');
      return JSON.parse(receiveMessageOnPort(port)!.message);
    },
    close() {
      port.close();
      return new Promise((resolve) => worker.once('exit', resolve));
    },
  };
}

let running: ReturnType<typeof startRelay> | undefined;
let ticking: ReturnType<typeof setInterval> | undefined;
let socketsOpened = 0;
afterAll(() => running?.close());

/**
 * Puts the real server, with an empty database and the phone's clock, in the fake's place. The app reaches it
 * over `link`. A person's `api` reaches it directly.
 */
export async function startRealServer() {
  await quitApp();
  resetPhone();
  const relayed = (running ??= startRelay());
  const epoch = Date.now() - performance.now();
  const now = () => Math.round(epoch + performance.now());
  const sockets = new Map<number, object>();
  const link = new FaultyLink();
  const calls: { name: string; input: unknown }[] = [];

  function ask<Method extends keyof RemoteMethods>(
    method: Method,
    ...args: Parameters<RemoteMethods[Method]>
  ) {
    const { result, refusal, error, events } = relayed.send({ method, args, now: now() });
    for (const { socketId, name, payload } of events)
      setTimeout(() => sockets.get(socketId)?.[name]?.(payload), 0);
    if (refusal) throw new Refusal(refusal.code, refusal);
    if (error) throw new Error(error);
    return result as Awaited<ReturnType<RemoteMethods[Method]>>;
  }

  function createApi({ credentials, onReachable }) {
    const calling = bindRoutes(async (name, input) => {
      const token = await credentials.accessToken();
      calls.push({ name, input });
      const reply = link.carry(name, async () => ask('call', token, name, input));
      onReachable?.(
        await reply.then(
          () => true,
          (error) => !(error instanceof Unreachable),
        ),
      );
      return reply;
    });
    return { ...calling, photoUrl: (photoId) => `https://rides.example/photos/${photoId}` };
  }

  function openSocket(listeners) {
    const socketId = ++socketsOpened;
    sockets.set(socketId, listeners);
    ask('connect', socketId, JSON.parse(phone.keychain.get('tokens')!).accessToken);
    return {
      ping: async (ping) => ask('ping', socketId, ping),
      close: () => void (sockets.delete(socketId) && ask('disconnect', socketId)),
    };
  }

  ask('open', now());
  clearInterval(ticking);
  ticking = setInterval(() => sockets.size > 0 && ask('tick'), 1000);
  Object.assign(phone, {
    server: { createApi, openLiveLink: (_, listeners) => link.openSocket(openSocket, listeners) },
  });

  return {
    link,
    /** What the app has tried to send, whether or not it arrived. */
    calls,
    now,
    submitCard: (url: string, number: string) => ask('submitCard', url, number),
    loseHoldReplies: (count: number) => ask('loseHoldReplies', count),
    gatewayCalls: () => ask('gatewayCalls'),
    findMoneyFaults: () => ask('findMoneyFaults'),
    addPerson(role: 'rider' | 'driver' | 'operator') {
      const person = ask('addPerson', role);
      const api = bindRoutes(async (name, input) => ask('call', person.accessToken, name, input));
      return {
        ...person,
        api,
        addCard: (kind = 'approve' as const) => ask('addCard', person.accessToken, kind),
      };
    },
    /** The system notices only a cut. */
    async setLink(state: LinkState) {
      const wasCut = link.state === 'cut';
      await meanwhile(() => link.set(state));
      if (wasCut !== (state === 'cut')) await tellNetInfo(state !== 'cut');
    },
  };
}
