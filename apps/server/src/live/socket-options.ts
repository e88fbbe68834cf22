import { LIVE_PATH, timing } from '@ride/contract';
import type { ServerOptions } from 'socket.io';
import { serverLimits } from '../http/server-limits';

export const socketOptions: Partial<ServerOptions> = {
  path: LIVE_PATH,
  transports: ['websocket'],
  serveClient: false,
  pingInterval: timing.heartbeatMs,
  pingTimeout: timing.heartbeatMs,
  connectTimeout: 2 * timing.heartbeatMs,
  maxHttpBufferSize: serverLimits.frameBytes,
};
