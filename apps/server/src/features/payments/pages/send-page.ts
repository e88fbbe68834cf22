import { createHash } from 'node:crypto';
import type { Language } from '@ride/locales';
import type { FastifyReply } from 'fastify';
import { stylesheet } from './stylesheet';

const styleHash = createHash('sha256').update(stylesheet).digest('base64');
const policy = `default-src 'none'; style-src 'self' 'sha256-${styleHash}'; font-src 'self'; script-src 'self'; base-uri 'none'; frame-ancestors 'none'`;

/** `title` and `body` are HTML. */
export function sendPage(reply: FastifyReply, language: Language, title: string, body: string): FastifyReply {
  return reply
    .headers({
      'content-security-policy': policy,
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    })
    .type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<link rel="stylesheet" href="/fonts.css">
<style>${stylesheet}</style>
</head>
<body><main>${body}</main></body>
</html>`);
}

export function messageHtml(title: string, text: string): string {
  return `<header class="alone"><h1>${title}</h1><p>${text}</p></header>`;
}
