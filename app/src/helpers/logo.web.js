/** The page's splash has already fetched it. */
export const LOGO = { uri: document.querySelector('link[rel=icon]').href };
