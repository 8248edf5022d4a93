import { create } from 'zustand';
import { useConnection } from './connection';
import { deviceStorage } from './storage';

const KEY = 'settings';

/** `dataSaver` is `cellular`, `always` or `never`. `clockLagMs` is how far the phone's clock trails the server's. */
export const useDeviceSettings = create(() => ({
  language: null,
  dataSaver: 'cellular',
  clockLagMs: 0,
  askedToNotify: false,
}));

export const loadDeviceSettings = async () => useDeviceSettings.setState((await deviceStorage.data.get(KEY)) ?? {});

export const setDeviceSettings = (changes) => {
  useDeviceSettings.setState(changes);
  // The storage shows its own failures.
  return deviceStorage.data.set(KEY, useDeviceSettings.getState()).catch(() => {});
};

const saves = (setting, cellular) => setting === 'always' || (setting === 'cellular' && cellular);

export const isSavingData = () => saves(useDeviceSettings.getState().dataSaver, useConnection.getState().cellular);

/** Whether media should wait for a tap right now. */
export const useDataSaver = () => {
  const setting = useDeviceSettings((settings) => settings.dataSaver);
  const cellular = useConnection((connection) => connection.cellular);
  return saves(setting, cellular);
};
