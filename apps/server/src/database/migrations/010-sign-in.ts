import { type ColumnDataType, type Kysely, type Migration, sql } from 'kysely';
import { isPostgres, primaryKey } from './helpers';

type Kind = 'text' | 'moment' | 'boolean' | 'integer' | 'json';

interface Table {
  /** Column names by kind, separated by spaces. Every table also has a text `id`. */
  columns: Partial<Record<Kind, string>>;
  unique?: string;
  indexed?: string;
}

const REFERENCES: Record<string, { column: string; onDelete: 'cascade' | 'set null' }> = {
  userId: { column: 'auth_users.id', onDelete: 'cascade' },
  sessionId: { column: 'auth_sessions.id', onDelete: 'set null' },
  refreshId: { column: 'oauthRefreshToken.id', onDelete: 'cascade' },
};

const TOKEN_TEXT = 'token clientId sessionId userId referenceId authorizationCodeId';
const TOKEN_JSON = 'resources requestedUserInfoClaims confirmation scopes';

/** The schema of better-auth 1.7 and its OAuth provider. A test compares it with the library's. */
const TABLES: Record<string, Table> = {
  auth_users: {
    columns: { text: 'name email image', boolean: 'emailVerified', moment: 'createdAt updatedAt' },
    unique: 'email',
  },
  auth_sessions: {
    columns: { text: 'token ipAddress userAgent userId', moment: 'expiresAt createdAt updatedAt' },
    unique: 'token',
    indexed: 'userId expiresAt',
  },
  auth_accounts: {
    columns: {
      text: 'accountId providerId userId accessToken refreshToken idToken scope password',
      moment: 'accessTokenExpiresAt refreshTokenExpiresAt createdAt updatedAt',
    },
    indexed: 'userId',
  },
  auth_verifications: {
    columns: { text: 'identifier value', moment: 'expiresAt createdAt updatedAt' },
    indexed: 'identifier expiresAt',
  },
  oauthClient: {
    columns: {
      text: `clientId clientSecret clientDiscoveryId subjectType userId name uri icon tos policy softwareId
        softwareVersion softwareStatement backchannelLogoutUri tokenEndpointAuthMethod applicationType jwks
        jwksUri referenceId`,
      boolean: `disabled skipConsent enableEndSession backchannelLogoutSessionRequired requirePKCE
        dpopBoundAccessTokens`,
      json: `scopes clientCredentialsScopes contacts redirectUris postLogoutRedirectUris grantTypes
        responseTypes metadata`,
      moment: 'createdAt updatedAt',
    },
    unique: 'clientId',
  },
  oauthResource: {
    columns: {
      text: 'identifier name signingAlgorithm signingKeyId',
      integer: 'accessTokenTtl refreshTokenTtl policyVersion',
      boolean: 'dpopBoundAccessTokensRequired disabled',
      json: 'allowedScopes customClaims metadata',
      moment: 'createdAt updatedAt',
    },
    unique: 'identifier',
  },
  oauthClientResource: { columns: { text: 'clientId resourceId', json: 'metadata', moment: 'createdAt' } },
  oauthClientAssertion: { columns: { moment: 'expiresAt' } },
  oauthConsent: {
    columns: {
      text: 'clientId userId referenceId',
      json: 'resources requestedUserInfoClaims scopes',
      moment: 'createdAt updatedAt',
    },
  },
  oauthRefreshToken: {
    columns: {
      text: `${TOKEN_TEXT} rotationReplayResponse`,
      json: TOKEN_JSON,
      moment: 'expiresAt createdAt revoked rotatedAt rotationReplayExpiresAt authTime',
    },
    unique: 'token',
    indexed: 'userId sessionId authorizationCodeId expiresAt',
  },
  oauthAccessToken: {
    columns: { text: `${TOKEN_TEXT} refreshId`, json: TOKEN_JSON, moment: 'expiresAt createdAt revoked' },
    unique: 'token',
    indexed: 'userId sessionId authorizationCodeId refreshId expiresAt',
  },
};

const words = (text = ''): string[] => text.match(/\S+/g) ?? [];

async function createTable(db: Kysely<unknown>, name: string, table: Table): Promise<void> {
  const types: Record<Kind, ColumnDataType> = isPostgres(db)
    ? { text: 'text', moment: 'timestamptz', boolean: 'boolean', integer: 'integer', json: 'jsonb' }
    : { text: 'text', moment: 'date', boolean: 'integer', integer: 'integer', json: 'text' };
  let builder = db.schema.createTable(name).addColumn('id', 'text', primaryKey);
  for (const [kind, names] of Object.entries(table.columns)) {
    for (const columnName of words(names)) {
      const reference = REFERENCES[columnName];
      builder = builder.addColumn(columnName, types[kind as Kind], (column) => {
        if (reference) return column.references(reference.column).onDelete(reference.onDelete);
        return columnName === table.unique ? column.unique() : column;
      });
    }
  }
  await builder.execute();
  for (const column of words(table.indexed)) {
    await db.schema.createIndex(`${name}_${column}_idx`).on(name).column(column).execute();
  }
}

export const signInMigration: Migration = {
  async up(db) {
    for (const [name, table] of Object.entries(TABLES)) await createTable(db, name, table);
    // The one client, the app. Its redirects depend on the server's address, so they are not stored.
    await sql`
      insert into "oauthClient" ("id", "clientId", "name", "redirectUris", "tokenEndpointAuthMethod",
        "applicationType", "grantTypes", "responseTypes", "skipConsent", "requirePKCE", "disabled")
      values ('app', 'bike-car-ride-app', 'Bike Car Ride', '[]', 'none', 'native',
        '["authorization_code","refresh_token"]', '["code"]', true, true, false)
    `.execute(db);
  },
};
