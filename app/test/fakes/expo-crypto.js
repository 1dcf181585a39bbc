import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digestStringAsync = async (algorithm, text) => createHash('sha256').update(text).digest('hex');

export const digest = async (algorithm, bytes) => Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer;
