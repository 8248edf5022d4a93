// Paths of bundled pictures. The server serves content/pictures/ at /pictures/.

export const producePicture = (key) => `/pictures/produce/${key}.webp`;

/** Stands in for a stall's photo. It is 960 by 480, and its middle square reads alone. */
export const coverPicture = (category) => `/pictures/covers/${category}.webp`;
