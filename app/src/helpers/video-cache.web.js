/** The browser keeps its own cache. */
export const limitVideoCache = () => {};
