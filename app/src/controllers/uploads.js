import { ApiError } from '../helpers/api-error';
import { newId } from '../helpers/ids';
import { createLimiter } from '../helpers/limiter';
import { formPart } from '../repository/file-shelves';
import { dropKeptFile, isKeptFile, keepAsMedia, keepFile, keptFileUri } from '../repository/files';
import { transfer } from './transfer';

const SHOWN_WITH_TOKEN = ['chat', 'credential'];

// More at once on a thin link would only starve messages.
const twoAtOnce = createLimiter(2);

/** Sends a picked, recorded or kept file now, and resolves to `{id, url}`. To survive going offline, queue it instead. */
export const upload = ({ uri, purpose, id = newId() }, { signal, onProgress } = {}) =>
  twoAtOnce(async () => {
    const source = isKeptFile(uri) ? await keptFileUri(uri) : uri;
    const part = source && (await formPart(source));
    if (!part) throw new ApiError({ code: 'file_gone', permanent: true });
    const data = new FormData();
    data.append('purpose', purpose);
    data.append('id', id);
    data.append('file', part);
    const headers = { 'Content-Type': 'multipart/form-data' };
    return transfer({ method: 'post', url: '/media', data, headers, signal, onProgress });
  });

/** How the outbox handles the files of its items. */
export const queuedFiles = {
  keep: keepFile,
  upload: async (file, options) => {
    const uploaded = await upload(file, options);
    // Before any screen learns the url, or it would download what it has just sent. Without a copy it simply does.
    if (SHOWN_WITH_TOKEN.includes(file.purpose)) await keepAsMedia(file.uri, uploaded.url).catch(() => {});
    return uploaded;
  },
  release: ({ uri }) => dropKeptFile(uri),
};
