import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

const UUID_BYTES = 16;

/** An idempotency key. Hermes has no `crypto` of its own. */
export const newKey = () => uuid({ random: getRandomBytes(UUID_BYTES) });
