import type { RefusalCode } from '@ride/contract';
import type { TestPerson } from '@ride/test-kit/test-server';
import { type Scene, SERVICE_TOKEN, type Stage } from './scene';

export const users = ['rider', 'driver', 'otherRider', 'otherDriver', 'operator'] as const;
/** `otherSite` is a page elsewhere, in the browser of an operator who is signed in to the console. */
export const roles = [...users, 'stranger', 'otherSite', 'tokenHolder'] as const;
export type Role = (typeof roles)[number];

/** One line of the access table: who may make a request, and a request that succeeds for them. */
export interface Row {
  allowed: readonly Role[];
  stage?: Stage;
  /** The path's parameters and the query or body. `caller` is the rider when nobody is signed in. */
  input?: (scene: Scene, caller: TestPerson) => object | Promise<object>;
  encoding?: 'form' | 'photo';
  /** What other users are told, if not `forbidden` or `not_found`. With `nothing`, a 200 changes nothing. */
  othersGet?: RefusalCode | 'nothing';
}

export function headersOf(scene: Scene, role: Role): Record<string, string> {
  if (role === 'stranger') return {};
  if (role === 'otherSite') return { cookie: scene.cookie, origin: 'https://other.example' };
  return { authorization: `Bearer ${role === 'tokenHolder' ? SERVICE_TOKEN : scene[role].token}` };
}

export const inputOf = async (row: Row, scene: Scene, role: Role) =>
  (await row.input?.(scene, scene[role] ?? scene.rider)) ?? {};
