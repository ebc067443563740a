import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** `purpose` separates the uses of AUTH_SECRET, so that a value computed for one is useless for another. */
export function computeHmac(authSecret: string, purpose: string, text: string): Buffer {
  return createHmac('sha256', authSecret).update(`${purpose}\0${text}`).digest();
}

function deriveEncryptionKey(authSecret: string): Buffer {
  return computeHmac(authSecret, 'encryptionKey', '');
}

/** Returns the nonce, the AES-256-GCM ciphertext and the tag, concatenated. */
export function encryptText(authSecret: string, text: string): Buffer {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv('aes-256-gcm', deriveEncryptionKey(authSecret), nonce);
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

export function decryptText(authSecret: string, bytes: Buffer): string {
  const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
  const decipher = createDecipheriv('aes-256-gcm', deriveEncryptionKey(authSecret), nonce);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  const ciphertext = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
