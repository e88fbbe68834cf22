import { bindRoutes, type CallOptions, type ConnectionOptions, createApi, type RideApi } from '@ride/client';
import { Refusal, routes } from '@ride/contract';

import { serverAddress } from '@/constants/server-address';
import { setOnline } from '@/stores/connectivity';
import { endSession, onSessionEnd } from '@/stores/session';

import { credentials } from './tokens';

type AnyCall = (input: object, options?: CallOptions) => Promise<unknown>;

export const connection: ConnectionOptions = {
  baseUrl: serverAddress,
  credentials,
  onSignedOut: (isBlocked) => endSession(isBlocked ? 'blocked' : 'expired'),
};

// Each session has its own client, to tell a signed-out user's late replies from the next user's.
let current = openClient();
onSessionEnd(() => (current = openClient()));

async function rejectIfSignedOut<Result>(client: RideApi, work: Promise<Result>): Promise<Result> {
  const result = await work;
  if (client !== current) throw new Refusal('signed_out');
  return result;
}

function openClient(): RideApi {
  const client: RideApi = createApi({
    ...connection,
    credentials: {
      ...credentials,
      refresh: (stale) => rejectIfSignedOut(client, credentials.refresh(stale)),
    },
    onReachable: setOnline,
  });
  return client;
}

/** A call that outlives its session fails: its reply reaches no store, and it is never repeated as someone else. */
export const api: RideApi = {
  ...bindRoutes((name, input, options) => {
    const reply = (current[name] as AnyCall)(input, options);
    // A deletion itself ends the session, and the socket may say so before the reply does.
    return routes[name].access === 'public' || name === 'deleteAccount'
      ? reply
      : rejectIfSignedOut(current, reply);
  }),
  uploadPhoto: (...upload) => rejectIfSignedOut(current, current.uploadPhoto(...upload)),
  photoUrl: (photoId) => current.photoUrl(photoId),
};
