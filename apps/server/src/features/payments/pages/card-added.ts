import type { FastifyInstance } from 'fastify';
import { languageOf, messageHtml, sendPage } from './send-page';

export const CARD_ADDED_PATH = '/card-added';
const SCRIPT_PATH = `${CARD_ADDED_PATH}/close.js`;

const words = {
  en: { title: 'Back to the app', text: 'You can close this window.' },
  de: { title: 'Zurück zur App', text: 'Du kannst dieses Fenster schließen.' },
};

/** Where any gateway's card page ends on the web. It closes the window that the app opened. */
export function serveCardAddedPage(app: FastifyInstance): void {
  app.get(CARD_ADDED_PATH, (request, reply) => {
    const language = languageOf(request);
    const { title, text } = words[language];
    return sendPage(
      reply,
      language,
      title,
      `${messageHtml(title, text)}<script src="${SCRIPT_PATH}"></script>`,
    );
  });
  app.get(SCRIPT_PATH, (_request, reply) => reply.type('text/javascript').send('window.close();'));
}
