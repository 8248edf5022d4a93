// Paths of bundled pictures. The server serves content/pictures/ at /pictures/.

export const producePicture = (key) => `/pictures/produce/${key}.webp`;

/** Stands in for a stall's photo. It is 960 by 480, and its middle square reads alone. */
export const coverPicture = (category) => `/pictures/covers/${category}.webp`;

export const emojiPicture = (id) => `/pictures/emoji/${id}.webp`;
export const stickerPicture = (id) => `/pictures/stickers/${id}.webp`;
export const gifPicture = (id) => `/pictures/gifs/${id}.webp`;
export const gifStill = (id) => `/pictures/gifs/${id}-still.webp`;
