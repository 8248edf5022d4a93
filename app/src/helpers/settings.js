import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;
const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};

/** Without a setting, a development build talks to the machine that serves its code. */
export const SERVER_URL = (extra?.serverUrl || `http://${hostUri.split(':')[0]}:${DEFAULT_PORT}`).replace(/\/$/, '');

export const BUGSNAG_KEY = extra?.bugsnag?.apiKey;
