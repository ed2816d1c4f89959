import { hash, verify } from '@node-rs/argon2';

/** Uses the library's defaults: Argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** A deterministic Argon2id hash, which compares a replayed password without storing it. */
export function createPasswordDigest(password: string, salt: string): Promise<string> {
  return hash(password, { salt: Buffer.from(salt) });
}

/** Takes equally long without a `passwordHash`, so timing does not reveal which emails exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
