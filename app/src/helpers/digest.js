import * as Crypto from 'expo-crypto';

export const digest = (bytes) => Crypto.digest('SHA-256', bytes);
