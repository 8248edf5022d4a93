import { Linking } from 'react-native';
import { create } from 'zustand';
import { SERVER_URL } from './settings';

const APP_LINK = [`${SERVER_URL}/app/`, 'africansocialcommerce://app/'];

/** A path that is waiting to be shown. It waits through start-up and sign-in, and the navigator then takes it. */
export const useWantedPath = create(() => ({ path: null }));

/** Shows a screen by its path, such as `/orders/ID`, from anywhere: a notification, a link, a controller. */
export const openPath = (path) => useWantedPath.setState({ path });

/** The address at which anyone can open a path. */
export const linkTo = (path) => `${SERVER_URL}/app${path}`;

/** The path inside one of our own links, or undefined. */
export const pathOfLink = (url) => {
  const start = APP_LINK.find((prefix) => url?.startsWith(prefix));
  return start && url.slice(start.length - 1);
};

/** Opens our own links in the app, and others outside it. */
export const openLink = (url) => (pathOfLink(url) ? openPath(pathOfLink(url)) : Linking.openURL(url));
