/** The page's splash has already fetched it. */
export const LOGO = { uri: '/app/icon.png' };
