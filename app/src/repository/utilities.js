import { ApiError } from '../helpers/api-error';
import { keptShelf } from './file-shelves';
import { createUserStore } from './user-store';

/** By id: `installed` has what the catalogue said at the download, and `progress` the JSON that each has saved. */
export const useSavedUtilities = createUserStore('utilities', () => ({ installed: {}, progress: {} }));

// Each version has a file of its own, so the one before is untouched until the new one is whole.
const fileOf = ({ checksum }) => `utility-${checksum}.zip`;

const change = (field, id, value) =>
  useSavedUtilities.setState((state) => {
    const others = Object.entries(state[field]).filter(([key]) => key !== id);
    return { [field]: Object.fromEntries(value === undefined ? others : [...others, [id, value]]) };
  });

export const readPackage = (utility) => keptShelf.read(fileOf(utility));

export const keepPackage = async (utility, zip) => {
  const before = useSavedUtilities.getState().installed[utility.id];
  await keptShelf.write(fileOf(utility), zip, 'application/zip').catch(() => {
    throw new ApiError({ code: 'storage_full' });
  });
  change('installed', utility.id, { ...utility, downloadedAt: new Date().toISOString() });
  if (before && before.checksum !== utility.checksum) await keptShelf.remove(fileOf(before));
};

export const dropPackage = (utility) => {
  change('installed', utility.id, undefined);
  return keptShelf.remove(fileOf(utility));
};

export const setProgress = (id, json) => change('progress', id, json);
