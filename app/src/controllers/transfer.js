import { offlineError } from '../helpers/api-error';
import { api } from './client';

const STALLED_MS = 45_000;

/** A request that may take as long as it needs, provided that bytes keep moving. */
export const transfer = async ({ signal, onProgress, ...config }) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, STALLED_MS);
  const moved = (report) => (event) => {
    clearTimeout(timer);
    timer = setTimeout(abort, STALLED_MS);
    if (report && event.total) onProgress?.(event.loaded / event.total);
  };
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await api.request({
      ...config,
      timeouts: [0],
      signal: controller.signal,
      onUploadProgress: config.data && moved(true),
      onDownloadProgress: moved(!config.data),
    });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? offlineError() : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
};

/** Resolves to `{bytes, type}`. */
export const download = (url, options) => transfer({ ...options, method: 'get', url, responseType: 'arraybuffer' });
