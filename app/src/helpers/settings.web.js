/** The server serves the web app, so only the development server needs telling where it is. */
export const SERVER_URL = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
