import sharp from 'sharp';

export const plainPicture = ({ width = 640, height = 480, background = '#c0392b' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } });

export const jpeg = (options) => plainPicture(options).jpeg().toBuffer();
