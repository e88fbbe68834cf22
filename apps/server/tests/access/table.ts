import { randomUUID } from 'node:crypto';
import { oauth, routes } from '@ride/contract';
import { issueTokens } from '../../src';
import { callAuth } from '../../src/features/sign-in/relay';
import { asFile, picture } from '@ride/test-kit/applications';
import { authoriseQuery, PASSWORD, VERIFIER } from '@ride/test-kit/sign-in-steps';
import { apiTable } from './api-table';
import { roles, type Row, users } from './rows';
import { PROXY_NUMBER, type Scene } from './scene';

const open = (input?: Row['input'], encoding?: Row['encoding']): Row => ({ allowed: roles, input, encoding });
const ownPages = (input?: Row['input']): Row => ({
  allowed: roles.filter((role) => role !== 'otherSite'),
  input,
});

const signedQuery = async ({ steps }: Scene) => ({ oauth_query: (await steps.authorise()).search.slice(1) });
const newcomer = async (scene: Scene) => ({
  email: `${randomUUID()}@example.org`,
  password: PASSWORD,
  ...(await signedQuery(scene)),
});
const queryOf = (url: string) => Object.fromEntries(new URL(url).searchParams);
/** A code for the console's session, which spares the slow hashing of a password. No route offers this. */
async function quickCode({ server, cookie }: Scene) {
  const path = `${oauth.authorizePath}?${new URLSearchParams(authoriseQuery)}`;
  return queryOf((await callAuth(server.ctx, path, { cookie })).headers.get('location')!).code;
}
const cardSetup = async ({ rider }: Scene) => ({
  ref: (await rider.api.startCardSetup({ returnTo: 'web' })).url.split('/').at(-1),
  number: '4242 4242 4242 4242',
});

const otherRoutes: Record<string, Row> = {
  'POST /v1/photos/:kind': {
    allowed: users,
    encoding: 'photo',
    input: async () => ({ kind: 'selfie', photo: asFile(await picture().jpeg().toBuffer()) }),
  },
  'GET /v1/photos/:photoId': {
    allowed: ['driver', 'operator'],
    stage: 'matched',
    input: async ({ driver, photoOf }) => ({ photoId: await photoOf(driver, 'licence') }),
  },
  'GET /v1/operator/ledger.csv': {
    allowed: ['operator'],
    stage: 'completed',
    input: () => ({ from: '2026-03-01', to: '2026-03-31' }),
  },
  'GET /v1/operator/ledger.xlsx': {
    allowed: ['operator'],
    stage: 'completed',
    input: () => ({ from: '2026-03-01', to: '2026-03-31' }),
  },
  'GET /v1/tiles/:z/:x/:y.pbf': open(() => ({ z: 14, x: 8795, y: 5294 })),
  'GET /v1/openapi.json': open(),

  'GET /health': open(),
  'GET /metrics': { allowed: ['tokenHolder'] },
  'POST /hooks/calls': {
    allowed: ['tokenHolder'],
    stage: 'matched',
    input: ({ rider }) => ({ from: rider.details.phone, to: PROXY_NUMBER }),
  },

  // Anyone may try these. What lets them through is a password, code or token in the request.
  'GET /auth/options': open(),
  'GET /auth/oauth2/authorize': open(() => authoriseQuery),
  'POST /auth/sign-in/email': ownPages(async (scene) => ({
    email: scene.email,
    password: PASSWORD,
    ...(await signedQuery(scene)),
  })),
  'POST /auth/sign-up/email': ownPages(newcomer),
  'GET /auth/verify-email': open(async (scene) => {
    await scene.steps.post('/auth/sign-up/email', await newcomer(scene));
    await scene.server.settle();
    return queryOf(/http\S+/.exec(scene.mails.at(-1)!)![0]);
  }),
  'POST /auth/request-password-reset': ownPages(({ rider }) => ({ email: rider.details.email })),
  'POST /auth/check-reset-link': ownPages(async ({ server, operator }) =>
    queryOf((await operator.api.issueResetLink({ userId: (await server.rider()).id })).url),
  ),
  'POST /auth/reset-password': ownPages(async ({ server, operator }) => ({
    ...queryOf((await operator.api.issueResetLink({ userId: (await server.rider()).id })).url),
    newPassword: PASSWORD,
  })),
  'POST /auth/sign-out': ownPages(),
  'POST /auth/oauth2/token': open(
    async (scene) => ({
      client_id: oauth.clientId,
      grant_type: 'authorization_code',
      code: await quickCode(scene),
      code_verifier: VERIFIER,
      redirect_uri: oauth.phoneRedirect,
    }),
    'form',
  ),
  'POST /auth/oauth2/revoke': open(
    async ({ server, rider }) => ({
      client_id: oauth.clientId,
      token: (await issueTokens(server.ctx, rider.id)).refreshToken,
      token_type_hint: 'refresh_token',
    }),
    'form',
  ),

  'GET /test-gateway/cards/:ref': open(cardSetup),
  'POST /test-gateway/cards/:ref': open(cardSetup, 'form'),
  'GET /card-added': open(),
  'GET /card-added/close.js': open(),

  // Built files, which hold no data.
  'GET /': open(),
  'GET /*': open(() => ({ '*': 'assets/index-1a2b.css' })),
  'GET /app': open(),
  'GET /app/*': open(() => ({ '*': '_expo/static/js/entry-1a2b.js' })),
  'GET /app/manifest.webmanifest': open(),
  'GET /help': open(),
  'GET /terms': open(),
  'GET /privacy': open(),
  'GET /console': open(),
  'GET /console/*': open(() => ({ '*': 'drivers' })),
  'GET /sign-in': open(),
  'GET /reset-password': open(),
  'GET /trip/:token': open(() => ({ token: 'any' })),
};

const apiRoutes = Object.entries(apiTable).map(([name, row]) => {
  const { method, path } = routes[name];
  return [`${method} ${path}`, { ...row, contract: routes[name] }];
});

/** Every route that a server can have, as Fastify names it. */
export const accessTable: Record<string, Row & { contract?: (typeof routes)[keyof typeof routes] }> = {
  ...Object.fromEntries(apiRoutes),
  ...otherRoutes,
};
