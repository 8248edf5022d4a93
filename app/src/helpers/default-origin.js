import Constants from 'expo-constants';

const SERVER_PORT = 3000;

/** In a development build, the server is expected on the computer that serves the bundle. */
export const defaultOrigin = () => `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1'}:${SERVER_PORT}`;
