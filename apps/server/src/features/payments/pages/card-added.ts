import { loadStrings } from '@ride/locales';
import type { FastifyInstance } from 'fastify';
import { languageOf } from '../../../http/reader-language';
import { messageHtml, sendPage } from './send-page';

export const CARD_ADDED_PATH = '/card-added';
const SCRIPT_PATH = `${CARD_ADDED_PATH}/close.js`;

/** Where any gateway's card page ends on the web. It closes the window that the app opened. */
export function serveCardAddedPage(app: FastifyInstance): void {
  app.get(CARD_ADDED_PATH, async (request, reply) => {
    const language = languageOf(request);
    const { addedTitle: title, addedText: text } = (await loadStrings(language)).cards;
    return sendPage(
      reply,
      language,
      title,
      `${messageHtml(title, text)}<script src="${SCRIPT_PATH}"></script>`,
    );
  });
  app.get(SCRIPT_PATH, (_request, reply) => reply.type('text/javascript').send('window.close();'));
}
