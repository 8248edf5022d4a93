/** Sign-in leaves the address alone, so the navigator still finds a link there afterwards. */
export const HAS_ADDRESS_BAR = true;

export const watchIncomingLinks = () => {};

/** The next person to sign in should not start where the last one left off. */
export const forgetAddress = () => window.history.replaceState(null, '', '/app/');
