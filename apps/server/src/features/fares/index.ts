import type { Feature } from '../../core/feature';
import type { FaresDeps } from './deps';
import { listNearby } from './nearby';
import { createQuote } from './quotes';

/** What a rider learns before booking: who is near, and what each option costs. */
export const faresFeature: Feature<FaresDeps> = { routes: { createQuote, listNearby } };
