// Metro needs each folder spelled out. The sample goods are left to the server.
const FOLDERS = {
  covers: require.context('../../../content/pictures/covers', false, /\.webp$/),
  emoji: require.context('../../../content/pictures/emoji', false, /\.webp$/),
  gifs: require.context('../../../content/pictures/gifs', false, /\.webp$/),
  produce: require.context('../../../content/pictures/produce', false, /\.webp$/),
  stickers: require.context('../../../content/pictures/stickers', false, /\.webp$/),
};

const LOADERS = new Map(
  Object.entries(FOLDERS).flatMap(([folder, files]) =>
    files.keys().map((file) => [`/pictures/${folder}/${file.split('/').pop()}`, () => files(file)]),
  ),
);

/** The image source for a `/pictures/…` path that ships inside the app, and so costs no data. Otherwise null. */
export const bundledPicture = (path) => LOADERS.get(path)?.() ?? null;
