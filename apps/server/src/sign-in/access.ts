import { Refusal, type RouteAccess } from '@ride/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { precompiled } from '../database/precompiled';
import type { Peer } from '../live/realtime';
import type { Auth } from './better-auth';
import { hashToken, isoNow } from './credentials';

export interface Caller {
  id: string;
  isOperator: boolean;
  /** Names one device's sign-in, across all its refreshed tokens. */
  signInId: string;
}

export const nobody: Caller = { id: '', isOperator: false, signInId: '' };

export function assertAccess(access: RouteAccess, user: Caller): void {
  if (access !== 'public' && user === nobody) throw new Refusal('signed_out');
  if (access === 'operator' && !user.isOperator) throw new Refusal('forbidden');
}

/** The longest that a change goes unseen when no bus message tells of it, as after a command-line change. */
const REMEMBER_MS = 60_000;

// After a restart, every phone's token is looked up within seconds.
const selectGrant = precompiled((db, { hash, now }: { hash: string; now: string }) =>
  db
    .selectFrom('oauthAccessToken')
    .select(['userId', 'authorizationCodeId', 'expiresAt'])
    .where('token', '=', hash)
    .where('revoked', 'is', null)
    .where('expiresAt', '>', now),
);
const selectCaller = precompiled((db, { subject }: { subject: string }) =>
  db.selectFrom('users').select(['id', 'isOperator', 'blockedAt']).where('authSubject', '=', subject),
);

/** Tells who is calling. Tokens are remembered, and forgotten the moment that their owner's access changes. */
export class Access {
  /** Rises with every change of anyone's access. */
  version = 0;
  private readonly changedAt = new LRUCache<string, number>({ max: 50_000 });
  private readonly known = new LRUCache<string, { user: Caller; until: number; version: number }>({
    max: 50_000,
  });
  private loading?: Promise<Auth>;

  constructor(private readonly ctx: Context) {
    ctx.bus.subscribe('access.changed', ({ userId }) => {
      this.changedAt.set(userId, ++this.version);
      return this.closeIfEnded(ctx.realtime.peersOf(userId));
    });
    ctx.recovery.onCatchUp(() => this.known.clear());
  }

  /** Made on first use: it needs the server's address, which is known only once it listens. */
  auth(): Promise<Auth> {
    return (this.loading ??= import('./better-auth').then(({ createAuth }) => createAuth(this.ctx)));
  }

  async byToken(token: string): Promise<Caller> {
    const known = this.known.get(token);
    if (known && known.until > Date.now() && known.version >= (this.changedAt.get(known.user.id) ?? 0)) {
      return known.user;
    }
    const { version } = this;
    const [grant] = await selectGrant(this.ctx.db, { hash: hashToken(token), now: isoNow() });
    if (!grant) throw new Refusal('signed_out');
    const user = await this.callerFor(grant.userId, grant.authorizationCodeId);
    const until = Math.min(new Date(grant.expiresAt).getTime(), Date.now() + REMEMBER_MS);
    this.known.set(token, { user, until, version });
    return user;
  }

  async byCookie(cookie: string): Promise<Caller> {
    const session = await (await this.auth()).findSession(cookie);
    if (!session) throw new Refusal('signed_out');
    return this.callerFor(session.userId, session.id);
  }

  /** A socket outlives the token that opened it, but not its sign-in. */
  async closeIfEnded(peers: readonly Peer[]): Promise<void> {
    for (const peer of peers) if (!(await this.isCurrent(peer.user))) peer.close();
  }

  private async callerFor(subject: string, signInId: string): Promise<Caller> {
    const [user] = await selectCaller(this.ctx.db, { subject });
    if (!user) throw new Refusal('signed_out');
    if (user.blockedAt !== null) throw new Refusal('account_blocked');
    return { id: user.id, isOperator: user.isOperator, signInId };
  }

  private async isCurrent({ id, isOperator, signInId }: Caller): Promise<boolean> {
    const now = isoNow();
    const user = await this.ctx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', id)
      .where('isOperator', '=', isOperator)
      .where('blockedAt', 'is', null)
      .where(({ or, exists, selectFrom }) =>
        or([
          exists(
            selectFrom('oauthAccessToken')
              .select('id')
              .where('authorizationCodeId', '=', signInId)
              .where('revoked', 'is', null)
              .where('expiresAt', '>', now),
          ),
          exists(
            selectFrom('auth_sessions').select('id').where('id', '=', signInId).where('expiresAt', '>', now),
          ),
        ]),
      )
      .executeTakeFirst();
    return user !== undefined;
  }
}
