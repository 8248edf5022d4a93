/** A browser fetches each picture from the server when it is first shown, and caches it. */
export const bundledPicture = () => null;
