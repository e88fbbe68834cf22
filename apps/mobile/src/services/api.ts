import { type ConnectionOptions, createApi } from '@ride/client';

import { serverAddress } from '@/constants/server-address';
import { setOnline } from '@/stores/connectivity';
import { endSession } from '@/stores/session';

import { credentials } from './tokens';

export const connection: ConnectionOptions = {
  baseUrl: serverAddress,
  credentials,
  onSignedOut: () => endSession('expired'),
};

export const api = createApi({ ...connection, onReachable: setOnline });
