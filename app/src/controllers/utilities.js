import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { countryPack } from '../../../domain/countries.js';
import { CURRENCIES } from '../../../domain/data/currencies.js';
import { openPackage } from '../../../domain/utilities/package.js';
import { composePage, isProgress } from '../../../domain/utilities/page.js';
import { ApiError } from '../helpers/api-error';
import { sha256 } from '../helpers/checksum';
import { currentLanguage } from '../helpers/i18n';
import { currentUser } from '../repository/session';
import { dropPackage, keepPackage, readPackage, setProgress, useSavedUtilities } from '../repository/utilities';
import { refresh, useList } from './queries';
import { download } from './transfer';

export const useInstalled = (id) => useSavedUtilities(({ installed }) => installed[id]);

/** The catalogue's query. Its `items` include what is on the phone, even when no catalogue can be had. */
export const useLibrary = () => {
  const query = useList('utilities', '/utilities', { params: { language: currentLanguage() } });
  const installed = useSavedUtilities((saved) => saved.installed);
  const unlisted = Object.values(installed).filter(({ id }) => !query.items.some((listed) => listed.id === id));
  return { ...query, items: [...query.items, ...unlisted] };
};

const isWhole = async (zip, { checksum }) => Boolean(zip) && (await sha256(zip)) === checksum;

const filesOf = async (zip) => {
  const { files, error, params } = await openPackage(zip, sha256);
  if (error) throw new ApiError({ code: error, params });
  return files;
};

export const installUtility = async (utility, onProgress) => {
  const zip = new Uint8Array((await download(utility.packageUrl, { onProgress })).bytes);
  if (!(await isWhole(zip, utility))) {
    // It may just be newer than our copy of the catalogue.
    refresh('utilities');
    throw new ApiError({ code: 'package_damaged' });
  }
  await filesOf(zip);
  await keepPackage(utility, zip);
};

/** Downloads or updates. `part` runs from 0 to 1. */
export const useInstall = (utility) => {
  const [part, setPart] = useState(0);
  const install = useMutation({ mutationFn: () => installUtility(utility, setPart), onMutate: () => setPart(0) });
  return { ...install, part };
};

export const removeUtility = (utility) => {
  setProgress(utility.id, undefined);
  return dropPackage(utility);
};

export const saveProgress = (id, message) => isProgress(message) && setProgress(id, message);

/** The page for the sandbox, or null if the package has gone from the phone. It learns nothing of who the user is. */
export const pageOf = async (utility, isDark) => {
  const zip = await readPackage(utility);
  if (!(await isWhole(zip, utility))) {
    await dropPackage(utility);
    return null;
  }
  const { code: country, currency: code, digits } = countryPack(currentUser().country);
  const { symbol, leads } = CURRENCIES[code];
  const progress = useSavedUtilities.getState().progress[utility.id];
  const about = { language: currentLanguage(), country, currency: { code, digits, symbol, leads }, isDark, progress };
  return composePage(await filesOf(zip), about, sha256);
};

/** Made once for each opening: a new page would restart the utility. */
export const useUtilityPage = (utility, isDark) =>
  useQuery({
    queryKey: ['utility page', utility?.checksum],
    queryFn: () => pageOf(utility, isDark),
    enabled: Boolean(utility),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
