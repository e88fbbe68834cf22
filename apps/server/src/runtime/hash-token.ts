import { createHash } from 'node:crypto';

/** Tokens and codes are stored only in this form. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');
