import { Refusal } from '@ride/contract';
import { LRUCache } from 'lru-cache';
import type { Authenticator } from '../../core/authenticator';
import type { Core } from '../../core/core';
import { type Placeholders, precompiled } from '../../database/precompiled';
import { Topic } from '../../runtime/bus';
import type { Caller } from '../../runtime/caller';
import { hashToken } from '../../runtime/hash-token';
import type { Peer } from '../../runtime/realtime';
import type { Auth } from './better-auth';
import { isFinishingTrip } from './blocked-on-trip';
import { isoNow } from './credentials';
import type { SignInDeps } from './deps';

/** The longest that a change goes unseen when no bus message tells of it, as after a command-line change. */
const CACHE_MS = 60_000;

// After a restart, every phone's token is looked up within seconds.
const selectGrant = precompiled((db, { hash, now }: Placeholders<{ hash: string; now: string }>) =>
  db
    .selectFrom('oauthAccessToken')
    .select(['userId', 'authorizationCodeId', 'expiresAt'])
    .where('token', '=', hash)
    .where('revoked', 'is', null)
    .where('expiresAt', '>', now),
);
const selectCaller = precompiled((db, { subject }: Placeholders<{ subject: string }>) =>
  db.selectFrom('users').select(['id', 'isOperator', 'blockedAt']).where('authSubject', '=', subject),
);

const accessChanged = new Topic<{ userId: string }>('access.changed');

type AccessDeps = Omit<SignInDeps, 'access'> & Pick<Core, 'bus' | 'recovery'>;

/** Tells who is calling. Tokens are cached, and evicted the moment that their owner's access changes. */
export class Access implements Authenticator {
  version = 0;
  private readonly changedAt = new LRUCache<string, number>({ max: 50_000 });
  private readonly known = new LRUCache<string, { user: Caller; until: number; version: number }>({
    max: 50_000,
  });
  /** Blocked users who were let in to finish a trip. */
  private readonly finishing = new Set<string>();
  private loading?: Promise<Auth>;

  constructor(private readonly ctx: AccessDeps) {
    ctx.bus.subscribe(accessChanged, ({ userId }) => this.evict(userId));
    ctx.recovery.onCatchUp(() => this.known.clear());
  }

  /** Call it once a sign-in has ended, or an account was blocked, deleted or given a role. It reaches every server. */
  invalidate(userId: string): void {
    this.ctx.bus.publish(accessChanged, { userId });
    this.evict(userId);
  }

  /** Made on first use: it needs the server's address, which is known only once it listens. */
  auth(): Promise<Auth> {
    return (this.loading ??= import('./better-auth').then(({ createAuth }) =>
      createAuth({ ...this.ctx, access: this }),
    ));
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
    const until = Math.min(new Date(grant.expiresAt).getTime(), Date.now() + CACHE_MS);
    if (!user.isBlocked) this.known.set(token, { user, until, version });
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

  /** Nothing announces that a blocked user's time after a trip has run out. */
  async closeFinished(): Promise<void> {
    const userIds = [...this.finishing];
    this.finishing.clear();
    await this.closeIfEnded(userIds.flatMap((userId) => this.ctx.realtime.peersOf(userId)));
  }

  private async mayFinishTrip(userId: string, blockedAt: number): Promise<boolean> {
    const may = await isFinishingTrip(this.ctx.db, userId, blockedAt, this.ctx.clock.now());
    if (may) this.finishing.add(userId);
    return may;
  }

  private evict(userId: string): void {
    this.changedAt.set(userId, ++this.version);
    this.ctx.clock.spawn(() => this.closeIfEnded(this.ctx.realtime.peersOf(userId)));
  }

  private async callerFor(subject: string, signInId: string): Promise<Caller> {
    const [user] = await selectCaller(this.ctx.db, { subject });
    if (!user) throw new Refusal('signed_out');
    if (user.blockedAt === null) return { id: user.id, isOperator: user.isOperator, signInId };
    if (!(await this.mayFinishTrip(user.id, user.blockedAt))) throw new Refusal('account_blocked');
    return { id: user.id, isOperator: false, signInId, isBlocked: true };
  }

  private async isCurrent({ id, isOperator, signInId }: Caller): Promise<boolean> {
    const now = isoNow();
    const user = await this.ctx.db
      .selectFrom('users')
      .select(['isOperator', 'blockedAt'])
      .where('id', '=', id)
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
    if (!user) return false;
    if (user.blockedAt === null) return user.isOperator === isOperator;
    return !isOperator && this.mayFinishTrip(id, user.blockedAt);
  }
}
