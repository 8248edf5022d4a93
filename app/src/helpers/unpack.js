import { inflateSync, strFromU8, strToU8 } from 'fflate';

const AS_BYTES = true;

/** Reads data that scripts/build-lighter-files.js packed into a phone's release build. */
export const unpack = (base64) => {
  const utf8 = strFromU8(inflateSync(strToU8(atob(base64), AS_BYTES)), AS_BYTES);
  // These two are native code in Hermes, whereas Expo's TextDecoder is JavaScript that handles a byte at a time.
  return JSON.parse(decodeURIComponent(escape(utf8)));
};
