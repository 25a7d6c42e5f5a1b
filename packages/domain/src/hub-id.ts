import { createHash } from 'node:crypto';

const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 60 bits of the secret's hash, so an ID can be neither guessed nor presented without its secret. */
export function hubIdOf(secret: string): string {
  const digest = createHash('sha256').update(`porchlight hub id:${secret}`).digest();
  return Array.from(digest.subarray(0, 12), byte => CROCKFORD[byte % 32]).join('');
}
