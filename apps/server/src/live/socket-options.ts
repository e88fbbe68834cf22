import { LIVE_PATH } from '@ride/contract';
import type { ServerOptions } from 'socket.io';
import { serverLimits } from '../http/server-limits';

/** Either side notices a dead connection within two of these. */
const HEARTBEAT_MS = 5000;

export const socketOptions: Partial<ServerOptions> = {
  path: LIVE_PATH,
  transports: ['websocket'],
  serveClient: false,
  pingInterval: HEARTBEAT_MS,
  pingTimeout: HEARTBEAT_MS,
  connectTimeout: 2 * HEARTBEAT_MS,
  maxHttpBufferSize: serverLimits.frameBytes,
};
