import { routes, type PhotoKind, type RouteInput, type RouteName, type RouteReply } from '@ride/contract';

export interface CallOptions {
  signal?: AbortSignal;
}

/** A file on a phone, or bytes anywhere else. */
export type PhotoFile = Blob | { uri: string; name: string; type: string };

type RouteCall<Name extends RouteName> = (
  ...args: Record<string, never> extends RouteInput<Name>
    ? [input?: RouteInput<Name>, options?: CallOptions]
    : [input: RouteInput<Name>, options?: CallOptions]
) => Promise<RouteReply<Name>>;

export type RouteCalls = { [Name in RouteName]: RouteCall<Name> };

/** One method for each route. Each throws a `Refusal`, or `Unreachable` when no answer came. */
export type RideApi = RouteCalls & {
  uploadPhoto(
    kind: PhotoKind,
    file: PhotoFile,
    onProgress?: (share: number) => void,
  ): Promise<{ id: string }>;
  /** Needs the same credentials as any call. */
  photoUrl(photoId: string): string;
};

/** The server gave no answer in time. The request may still have taken effect. */
export class Unreachable extends Error {
  constructor() {
    super('The server cannot be reached. Check your connection.');
    this.name = 'Unreachable';
  }
}

export type SendCall = (
  name: RouteName,
  input: Record<string, unknown>,
  options?: CallOptions,
) => Promise<unknown>;

export function bindRoutes(send: SendCall): RouteCalls {
  const calls = (Object.keys(routes) as RouteName[]).map((name) => [
    name,
    (input: Record<string, unknown> = {}, options?: CallOptions) => send(name, input, options),
  ]);
  return Object.fromEntries(calls) as RouteCalls;
}
