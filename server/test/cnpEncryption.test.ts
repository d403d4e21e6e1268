import {expect, test} from 'vitest';

import {decryptCnp, encryptCnp} from '../src/submissions/cnpEncryption';

const CNP = '1800101120017';
const KEY = Buffer.alloc(32, 1);

test('decrypts with the same key and submission', () => {
  expect(decryptCnp(encryptCnp(CNP, KEY, 'a'), KEY, 'a')).toBe(CNP);
});

test('encrypts one CNP differently each time', () => {
  expect(encryptCnp(CNP, KEY, 'a')).not.toEqual(encryptCnp(CNP, KEY, 'a'));
});

test('names the setting when the key is wrong', () => {
  expect(() =>
    decryptCnp(encryptCnp(CNP, KEY, 'a'), Buffer.alloc(32, 2), 'a'),
  ).toThrow('CNP_ENCRYPTION_KEY');
});

test('does not decrypt for another submission', () => {
  expect(() => decryptCnp(encryptCnp(CNP, KEY, 'a'), KEY, 'b')).toThrow(
    'submissionId=b',
  );
});
