import { type MessageContent, phrases, type RideMessage } from '@ride/contract';

import type { Translate } from '@/locales/i18n';

/** A phrase in the reader's language. One from a newer server falls back on its English. */
export function messageText({ text, phrase }: MessageContent | RideMessage, t: Translate): string {
  return phrase && Object.hasOwn(phrases, phrase) ? t(`messages.phrases.${phrase}`) : (text ?? '');
}
