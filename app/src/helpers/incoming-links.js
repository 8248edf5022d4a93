import { Linking } from 'react-native';
import { openPath, pathOfLink } from './links';

const follow = (url) => pathOfLink(url) && openPath(pathOfLink(url));

/** Phones have no address bar, so links come in through `openPath`, where they can wait for sign-in. */
export const HAS_ADDRESS_BAR = false;

export const watchIncomingLinks = () => {
  Linking.getInitialURL().then(follow);
  const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => subscription.remove();
};

export const forgetAddress = () => {};
