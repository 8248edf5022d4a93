import { digest } from './digest';

/** SHA-256, as lower-case hex. */
export const sha256 = async (bytes) =>
  Array.from(new Uint8Array(await digest(bytes)), (byte) => byte.toString(16).padStart(2, '0')).join('');
