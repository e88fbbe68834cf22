/** The messages that servers pass each other over the bus. */
export interface Topics {
  /** A sign-in ended, or the account was blocked, deleted or given a role. */
  'access.changed': { userId: string };
  /** The driver was suspended, blocked or deleted, or applied again. The database already has them offline. */
  'driver.barred': { userId: string };
}
