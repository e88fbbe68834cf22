import formbody from '@fastify/formbody';
import { idSchema } from '@ride/contract';
import { loadStrings, type Strings } from '@ride/locales';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Core } from '../../../core/core';
import { languageOf } from '../../../http/reader-language';
import { messageHtml, sendPage } from '../pages/send-page';
import { CARD_PAGE_PATH, enterTestCard } from './local-gateway';
import { findTestCard, testCards } from './test-cards';

const paramsSchema = z.object({ ref: idSchema }).catch({ ref: '' });
const formSchema = z
  .object({ number: z.string().max(100), cancel: z.string() })
  .partial()
  .catch({});

function formHtml(text: Strings['cards'], refused: string | null): string {
  const choices = testCards.map(
    ({ number, brand, kind }) => `<button class="choice" name="number" value="${number}">
      <span>${number}</span> <small>${brand} · ${text.behaviours[kind]}</small></button>`,
  );
  const state =
    refused === null
      ? ''
      : `value="${refused.replace(/[^\d ]/g, '')}" aria-invalid="true" aria-describedby="problem"`;
  return `<header><h1>${text.title}</h1><p>${text.notice}</p></header>
<form method="post">
  <div class="plastic">
    <label for="number">${text.number}</label>
    <input id="number" name="number" inputmode="numeric" autocomplete="off" maxlength="40" required
      placeholder="0000 0000 0000 0000" ${state}>
  </div>
  ${refused === null ? '' : `<p id="problem" class="problem" role="alert">${text.unknown}</p>`}
  <button class="main-action">${text.add}</button>
</form>
<form method="post">
  <h2>${text.choose}</h2>
  ${choices.join('')}
  <button class="quiet-action" name="cancel" value="yes">${text.cancel}</button>
</form>`;
}

/** The gateway's own page. It is no part of the API, and keeps only a card's brand and last four digits. */
export async function serveCardPage(app: FastifyInstance, { db }: Pick<Core, 'db'>): Promise<void> {
  await app.register(formbody);
  app.route({
    method: ['GET', 'POST'],
    url: `${CARD_PAGE_PATH}/:ref`,
    onRequest: app.guard('public'),
    async handler(request, reply) {
      const language = languageOf(request);
      const { cards } = await loadStrings(language);
      const { title, goneTitle, goneText } = cards;
      const { ref } = paramsSchema.parse(request.params);
      const setup = await db
        .selectFrom('local_gateway_cards')
        .select(['returnUrl', 'kind'])
        .where('ref', '=', ref)
        .executeTakeFirst();
      if (!setup) return sendPage(reply.code(404), language, goneTitle, messageHtml(goneTitle, goneText));

      const { number = '', cancel } = formSchema.parse(request.body);
      if (setup.kind !== null || cancel) return reply.redirect(setup.returnUrl, 303);
      if (request.method !== 'POST') return sendPage(reply, language, title, formHtml(cards, null));
      const card = findTestCard(number);
      if (!card) return sendPage(reply.code(422), language, title, formHtml(cards, number));
      await enterTestCard(db, ref, card);
      return reply.redirect(setup.returnUrl, 303);
    },
  });
}
