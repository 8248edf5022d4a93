/** Bugsnag's Expo library has no web version, so the error goes to the browser's own console. */
export const reportCrash = (error) => window.reportError(error);
