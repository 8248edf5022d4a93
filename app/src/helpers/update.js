import { Linking } from 'react-native';
import { SERVER_URL } from './settings';

/** Where the operator names no download page, the web app is the newest version at hand. */
export const getUpdate = (downloadUrl) => Linking.openURL(downloadUrl ?? `${SERVER_URL}/app/`);
