import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { MARKET_LIMITS } from '../../../domain/limits/market.js';
import { ApiError } from '../helpers/api-error';
import { currentLanguage } from '../helpers/i18n';
import { formPart } from '../repository/file-shelves';
import { transfer } from './transfer';

const readFile = async ({ uri, size }, country, onProgress) => {
  // Refused here, before it costs her the data.
  if (size > MARKET_LIMITS.fileBytes) throw new ApiError({ code: 'table_too_large' });
  const part = await formPart(uri);
  if (!part) throw new ApiError({ code: 'file_gone' });
  const data = new FormData();
  data.append('country', country);
  data.append('language', currentLanguage());
  data.append('file', part);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await transfer({ method: 'post', url: '/price-lists/read', data, headers, onProgress })).entries;
};

/** `choose()` picks a spreadsheet and has the server read it, for `onRead(entries)`. */
export const useCatalogueFile = (country, onRead) => {
  const [progress, setProgress] = useState(0);
  const reading = useMutation({ mutationFn: (file) => readFile(file, country, setProgress), onSuccess: onRead });
  const choose = async () => {
    // Any type: Android gives CSV files half a dozen, and the server checks what the file really is.
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.length) return;
    setProgress(0);
    reading.mutate(assets[0]);
  };
  return { choose, progress, isReading: reading.isPending, error: reading.error, fileName: reading.variables?.name };
};
