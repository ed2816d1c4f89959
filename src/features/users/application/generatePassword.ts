import { chunk } from 'es-toolkit/array';
import { parse as getIdBytes, v4 as createId } from 'uuid';

/** Omits 0, 1, l and o, which are misread. Its 32 characters divide a byte evenly. */
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';

/** Returns 60 random bits in a form that can be dictated, such as `k7mp-x2qd-9hwt`. */
export function generatePassword(): string {
  // The first and last six bytes of a version 4 UUID come from a cryptographic generator.
  const bytes = [...getIdBytes(createId())];
  const characters = [...bytes.slice(0, 6), ...bytes.slice(-6)].map(
    byte => ALPHABET[byte % ALPHABET.length],
  );
  return chunk(characters, 4)
    .map(group => group.join(''))
    .join('-');
}
