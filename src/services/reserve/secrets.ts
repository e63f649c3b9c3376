import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

/**
 * About a quarter of a second on Hermes. Changing it invalidates stored hashes.
 */
const PBKDF2_ROUNDS = 5000;

/** Crockford's base 32, which has no look-alike letters. */
const RECOVERY_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RECOVERY_CODE_LENGTH = 12;

export function createRandomHex(byteCount: number): string {
  return bytesToHex(randomBytes(byteCount));
}

export function hashSecret(secret: string, salt: string): string {
  return bytesToHex(
    pbkdf2(sha256, secret, salt, { c: PBKDF2_ROUNDS, dkLen: 32 }),
  );
}

export function createSaltedHash(secret: string): {
  hash: string;
  salt: string;
} {
  const salt = createRandomHex(16);
  return { hash: hashSecret(secret, salt), salt };
}

/** Three groups of four characters: 60 random bits. */
export function createRandomCode(): string {
  const characters = Array.from(
    randomBytes(RECOVERY_CODE_LENGTH),
    (byte) => RECOVERY_ALPHABET[byte % RECOVERY_ALPHABET.length],
  );
  return characters.join('').replace(/(.{4})(?=.)/g, '$1-');
}
