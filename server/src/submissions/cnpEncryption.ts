import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

// Layout: format version (1 byte), IV, authentication tag, ciphertext.
const FORMAT_VERSION = 1;
const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
const TAG_OFFSET = 1 + IV_LENGTH;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_LENGTH;

/** `submissionId` is authenticated, so the result decrypts for no other submission. */
export function encryptCnp(
  cnp: string,
  key: Buffer,
  submissionId: string,
): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv, {
    authTagLength: TAG_LENGTH,
  }).setAAD(Buffer.from(submissionId));
  const ciphertext = Buffer.concat([cipher.update(cnp), cipher.final()]);
  return Buffer.concat([
    Buffer.of(FORMAT_VERSION),
    iv,
    cipher.getAuthTag(),
    ciphertext,
  ]);
}

export function decryptCnp(
  encryptedCnp: Buffer,
  key: Buffer,
  submissionId: string,
): string {
  const decipher = createDecipheriv(
    ALGORITHM,
    key,
    encryptedCnp.subarray(1, TAG_OFFSET),
    {authTagLength: TAG_LENGTH},
  )
    .setAAD(Buffer.from(submissionId))
    .setAuthTag(encryptedCnp.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
  try {
    return Buffer.concat([
      decipher.update(encryptedCnp.subarray(CIPHERTEXT_OFFSET)),
      decipher.final(),
    ]).toString();
  } catch (cause) {
    throw new Error(
      `CNP_ENCRYPTION_KEY does not decrypt the CNP of submissionId=${submissionId}`,
      {cause},
    );
  }
}
