import { defaultOrigin } from './default-origin';

export const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_API_URL || defaultOrigin()).replace(/\/+$/, '');

export const serverUrl = (path) => `${SERVER_ORIGIN}${path}`;
