import { getDocumentAsync } from 'expo-document-picker';
import { MEDIA_LIMITS } from '../../../domain/limits/media.js';
import { ApiError } from './api-error';

/** Resolves to a list of one `{uri, name}`, or of none. A file too large to send is refused before it costs any data. */
export const pickPdf = async () => {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
  if (assets?.[0]?.size > MEDIA_LIMITS.uploadBytes) throw new ApiError({ code: 'pdf_too_large' });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
};
