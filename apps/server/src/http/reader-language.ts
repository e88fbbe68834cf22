import { type Language, matchLocale } from '@ride/locales';
import type { FastifyRequest } from 'fastify';

/** The first of the browser's languages that we have. Browsers list them in order of preference. */
export function languageOf(request: FastifyRequest): Language {
  return matchLocale(request.headers['accept-language']?.split(',') ?? []).language;
}
