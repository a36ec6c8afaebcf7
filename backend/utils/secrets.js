import { hash, randomBytes } from 'node:crypto';

export const newToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** Tokens and codes are stored hashed, so a copy of the database holds no session. */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');
