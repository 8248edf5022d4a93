import { SERVER_URL } from './settings';

export const serverUrl = (path) => `${SERVER_URL}${path}`;
