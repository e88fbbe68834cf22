export interface SharedSecretTables {
  /** At most one row. It stays empty on SQLite, and wherever AUTH_SECRET is set. */
  shared_secret: { id: 1; secret: string };
}
