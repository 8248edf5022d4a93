import { inflateSync, strFromU8, strToU8 } from 'fflate';

const AS_BYTES = true;

/** Reads data that scripts/build-lighter-files.js packed into a phone's release build. */
export const unpack = (base64) => JSON.parse(strFromU8(inflateSync(strToU8(atob(base64), AS_BYTES))));
