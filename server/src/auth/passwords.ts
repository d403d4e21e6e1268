import {hash, verify} from '@node-rs/argon2';

/** Uses the library's defaults, which are OWASP's: Argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in whether they send ă as one code point or two.
  return hash(password.normalize('NFC'));
}

/** Takes as long without a hash as with one, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFC'));
}
