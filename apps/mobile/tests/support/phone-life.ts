import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import '@/services/background/task';

import { launchApp, meanwhile, pass, quitApp, setAppState } from './app';
import { phone, reading } from './phone';

// What the two systems do to an app, at their harshest, as their libraries' source has it:
//
// front   Timers run, and the socket is open.
// behind  Location updates keep the process. Its timers are stopped (React Native's JavaTimerManager.onHostPause)
//         and its socket is closed. Each fix runs the task: on Android as a job that lasts until the task's promise
//         settles (expo-location's LocationTaskConsumer), on iOS once a second whatever the interval
//         (EXLocationTaskConsumer).
// frozen  With no location updates nothing runs. The system still shows the notifications that were left with it.
//         iOS goes on with a background upload. Android spares the app that was just left, which so hears of the
//         network, though for how long is up to the phone.
// ended   Only storage, the task's registration and those notifications are left. Android starts the app for each
//         fix and ends it after the job (expo-task-manager's TaskService). iOS starts nothing without "Always".

const [[, task]] = jest.mocked(TaskManager.defineTask).mock.calls;
const system = { setTimeout, setInterval, clearTimeout, clearInterval, requestAnimationFrame };
const isAndroid = Platform.OS === 'android';

function freshLife() {
  return {
    state: 'front' as 'front' | 'behind' | 'frozen' | 'ended',
    /** Real phones often do keep it. */
    keepsSocket: false,
    /** False for a system that refuses the jobs, as Android does past its quota. */
    runsTask: true,
    roundTripMs: 0,
    jobs: 0,
    /** How long jobs were kept waiting, which is what counts against Android's quota besides their own work. */
    jobMs: 0,
  };
}
export const life = freshLife();

/** The app's timers that came due while they were stopped. */
const overdue = new Map<unknown, () => void>();

function stoppable(start) {
  const stoppableStart = (run, ms, ...args) => {
    const id = start(
      (...given) => (life.state === 'front' ? run(...given) : overdue.set(id, () => run(...given))),
      ms,
      ...args,
    );
    return id;
  };
  return Object.assign(stoppableStart, start);
}

const clearing = (clear) => (id) => (overdue.delete(id), clear(id));

function closeSockets() {
  if (!life.keepsSocket) for (const socket of phone.server.sockets) socket.drop();
}

async function runJob() {
  const startedAt = performance.now();
  life.jobs++;
  await task({ data: { locations: [reading(phone.position!)] }, error: null });
  life.jobMs += performance.now() - startedAt;
}

let lastFixAt = 0;
function isFixDue() {
  const { locationTask, position } = phone;
  if (!locationTask || !position || !life.runsTask) return false;
  if (isAndroid && performance.now() - lastFixAt < locationTask.timeInterval) return false;
  lastFixAt = performance.now();
  return true;
}

async function carryUploads() {
  for (const { url, body, headers, finish } of isAndroid ? [] : phone.uploads) {
    const accessToken = () => headers.authorization.replace('Bearer ', '');
    const api = phone.server.createApi({
      baseUrl: '',
      credentials: { accessToken, refresh: async () => null },
    });
    const [, rideId] = /\/v1\/rides\/([^/]+)\/sos$/.exec(url)!;
    await meanwhile(() => void api.raiseSos({ rideId, ...JSON.parse(body) }).then(finish, () => undefined));
  }
}

/** Lets time pass as the system would spend it. */
export async function live(ms: number) {
  for (let left = ms; left > 0; left -= 1000) {
    await pass(1000);
    for (const [identifier, { content, at }] of phone.scheduled) {
      if (at > Date.now()) continue;
      phone.scheduled.delete(identifier);
      phone.notifications.push(content);
    }
    await carryUploads();
    if (life.state === 'behind' && !phone.locationTask) life.state = 'frozen';
    if (life.state === 'behind' && isFixDue()) await meanwhile(() => void runJob());
    if (life.state === 'ended' && isAndroid && isFixDue()) {
      await meanwhile(runJob);
      await quitApp();
    }
  }
}

/** Locks the screen, or puts another app in front. */
export async function lock() {
  await setAppState('background');
  life.state = phone.locationTask ? 'behind' : 'frozen';
  await meanwhile(closeSockets);
}

export async function end() {
  await lock();
  life.state = 'ended';
  await quitApp();
}

export async function unlock() {
  const wasEnded = life.state === 'ended';
  life.state = 'front';
  await setAppState('active');
  if (wasEnded) return launchApp();
  const due = [...overdue.values()];
  overdue.clear();
  await meanwhile(() => due.forEach((fire) => fire()));
}

/** The titles of the notifications raised since the last call. */
export const newNotifications = () => phone.notifications.splice(0).map(({ title }) => title);

beforeEach(() => {
  Object.assign(life, freshLife());
  lastFixAt = 0;
  overdue.clear();
  Object.assign(globalThis, {
    setTimeout: stoppable(system.setTimeout),
    setInterval: stoppable(system.setInterval),
    requestAnimationFrame: stoppable(system.requestAnimationFrame),
    clearTimeout: clearing(system.clearTimeout),
    clearInterval: clearing(system.clearInterval),
  });

  const { server } = phone;
  const { createApi, openLiveLink } = server;
  server.state.clock.after = (ms, run) => system.setTimeout(run, ms);
  server.createApi = (options) =>
    new Proxy(createApi(options), {
      get: (api, name) => (name === 'photoUrl' || !life.roundTripMs ? api[name] : slowly(api[name])),
    });
  server.openLiveLink = (options, listeners) => {
    const mayConnect = () => life.state === 'front' || (life.state === 'behind' && life.keepsSocket);
    const accessToken = async () => (mayConnect() ? options.credentials!.accessToken() : Promise.reject());
    return openLiveLink({ ...options, credentials: { ...options.credentials!, accessToken } }, listeners);
  };
});

function slowly(call) {
  return (...input) =>
    new Promise((resolve) => system.setTimeout(resolve, life.roundTripMs)).then(() => call(...input));
}

afterEach(() => {
  life.state = 'front';
  Object.assign(globalThis, system);
});
