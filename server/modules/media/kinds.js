import { readFile } from 'node:fs/promises';
import { preparePicture } from './pictures.js';
import { prepareVideo } from './video.js';
import { prepareVoice } from './voice.js';

const keepAs =
  (contentType) =>
  async ({ file }) => ({ content: await readFile(file), contentType });

const FOR_PICTURES = ['public', 'chat', 'credential'];

export const PURPOSES = [...FOR_PICTURES, 'video'];

/** What may be uploaded, by its real type. `prepare` gives `{ content, contentType, thumbnail?, details? }`. */
const KINDS = [
  {
    kind: 'picture',
    types: /^image\/(jpeg|png|webp|gif|avif|hei[cf])$/,
    purposes: FOR_PICTURES,
    prepare: preparePicture,
  },
  // Recorders write sound into containers that are named for video.
  { kind: 'audio', types: /^(audio\/|video\/(webm|mp4|3gpp)$)/, purposes: ['chat'], prepare: prepareVoice },
  {
    kind: 'video',
    types: /^video\/(mp4|x-m4v|quicktime|webm|(x-)?matroska|3gpp2?|vnd\.avi|ogg)$/,
    purposes: ['video'],
    prepare: prepareVideo,
  },
  { kind: 'document', types: /^application\/pdf$/, purposes: ['credential'], prepare: keepAs('application/pdf') },
];

export const findKind = (contentType, purpose) =>
  KINDS.find(({ types, purposes }) => types.test(contentType) && purposes.includes(purpose));
