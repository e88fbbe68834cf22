import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { Refusal } from '@ride/contract';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Feature } from '../../core/feature';
import type { PagesDeps } from './deps';
import { appHeadOf, MANIFEST_PATH, manifestOf } from './web-app';

type Policy = Record<string, string[]>;
type FileRequest = { Params: { '*': string } };

const STRICT_POLICY: Policy = {
  'default-src': ["'self'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'worker-src': ["'self'", 'blob:'],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'none'"],
};

/** React Native for the web writes its styles at run time, reads picked photos by URL, and may report crashes. */
const APP_POLICY: Policy = {
  ...STRICT_POLICY,
  'style-src': ["'self'", "'unsafe-inline'"],
  'font-src': ["'self'", 'data:'],
  'connect-src': ["'self'", 'blob:', 'data:', 'https:'],
};

const CONSOLE_PAGES = [
  '/',
  '/console',
  '/console/*',
  '/sign-in',
  '/reset-password',
  '/trip/:token',
  '/help',
  '/terms',
  '/privacy',
];
/** The bundlers put a hash of the contents in the name of each file in these folders. */
const HASHED_FILE = /^(assets|_expo\/static)\//;

/** Serves one built folder, with its security headers. Returns the function that sends a file of it. */
async function serveFolder(
  app: FastifyInstance,
  ctx: PagesDeps,
  root: string,
  policy: Policy,
  head = '',
): Promise<(reply: FastifyReply, file?: string) => Promise<FastifyReply>> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: policy },
    strictTransportSecurity: ctx.site.origin.startsWith('https:') && { includeSubDomains: false },
    // The app must keep hold of the windows that it opens for signing in and adding a card.
    crossOriginOpenerPolicy: false,
  });
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    index: false,
    dotfiles: 'ignore',
  });
  async function sendIndex(reply: FastifyReply): Promise<FastifyReply> {
    const file = path.join(root, 'index.html');
    if (!existsSync(file))
      return reply.code(503).send('These pages have not been built. Run "npm run build".');
    // In the page itself, since link previews and home screens read the title without running a script.
    const title = `<title>${escapeHtml(ctx.service.contact.name)}</title>`;
    const page = (await readFile(file, 'utf8')).replace(/<title>.*?<\/title>/, () => title + head);
    return reply.header('cache-control', 'no-cache').type('text/html; charset=utf-8').send(page);
  }
  return async (reply, file = 'index.html') => {
    if (file === 'index.html') return sendIndex(reply);
    const caching = HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.headers({ 'cache-control': caching, vary: 'accept-encoding' }).sendFile(file);
  };
}

export const pagesFeature: Feature<PagesDeps> = {
  async http(root, ctx) {
    await root.register(async (app) => {
      const send = await serveFolder(app, ctx, ctx.config.appDir, APP_POLICY, appHeadOf(ctx));
      app.get(MANIFEST_PATH, (_request, reply) =>
        reply.header('cache-control', 'no-cache').type('application/manifest+json').send(manifestOf(ctx)),
      );
      app.get('/app', ({ url }, reply) => reply.redirect(url.replace(/^[^?]*/, '/app/')));
      app.get<FileRequest>('/app/*', ({ params: { '*': file } }, reply) =>
        path.extname(file) ? send(reply, file) : send(reply),
      );
    });
    await root.register(async (app) => {
      const send = await serveFolder(app, ctx, ctx.config.consoleDir, STRICT_POLICY);
      for (const page of CONSOLE_PAGES) app.get(page, (_request, reply) => send(reply));
      app.get<FileRequest>('/*', ({ params: { '*': file } }, reply) =>
        path.extname(file) ? send(reply, file) : reply.callNotFound(),
      );
      // For the whole server: a person gets a page, and a program the API's refusal.
      app.setNotFoundHandler(({ method, url, headers }, reply) => {
        const isPerson = method === 'GET' && headers.accept?.includes('text/html') && !url.startsWith('/v1/');
        if (!isPerson) throw new Refusal('not_found');
        return send(reply.code(404));
      });
    });
  },
};
