const MB = 1024 * 1024;

export const MEDIA_LIMITS = {
  uploadBytes: 25 * MB,
  videoBytes: 250 * MB,
  picturePixels: 120_000_000,
  // Interlaced pictures, GIFs and HEICs cannot be shrunk as they are read, so the whole of one is held in memory.
  wholePictureBytes: 200 * MB,
  pictureSide: 1280,
  // A moderator must be able to read the small print.
  credentialSide: 2400,
  thumbnailSide: 320,
  quotaDays: 30,
  // An upload waits this long to be attached, because its phone may go offline in between.
  unusedDays: 30,
  uploadsPerUser: { name: 'uploads', points: 600, seconds: 3600 },
};
