import { isOlderThan } from '../../../domain/versions.js';
import appPackage from '../../package.json';
import { useConfig } from './accounts';

export const useNeedsUpdate = () => {
  const oldestServed = useConfig().data?.minAppVersion;
  return Boolean(oldestServed) && isOlderThan(appPackage.version, oldestServed);
};
