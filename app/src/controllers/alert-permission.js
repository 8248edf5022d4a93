import { useEffect } from 'react';
import { create } from 'zustand';
import { reportCrash } from '../helpers/crashes';
import { readPermission, requestPermission } from '../helpers/system-alerts';
import { useConnection } from '../repository/connection';
import { setDeviceSettings, useDeviceSettings } from '../repository/device-settings';

/** `granted`, `denied`, `unasked` or `unsupported`; null until it has been read. */
export const usePermissionState = create(() => ({ permission: null }));

export const checkPermission = async () => {
  const permission = await readPermission(useDeviceSettings.getState().askedToNotify);
  usePermissionState.setState({ permission });
  return permission;
};

export const askPermission = async () => {
  setDeviceSettings({ askedToNotify: true });
  const permission = await requestPermission();
  usePermissionState.setState({ permission });
  return permission;
};

/** For the moment when alerts first matter, such as a first message or order. It asks once on each phone. */
export const offerNotifications = async () => {
  try {
    if (!useDeviceSettings.getState().askedToNotify && (await checkPermission()) === 'unasked') await askPermission();
  } catch (error) {
    reportCrash(error);
  }
};

/** Read again whenever the user comes back, perhaps from the system's settings. */
export const usePermission = () => {
  const foreground = useConnection((connection) => connection.foreground);
  useEffect(() => {
    if (foreground) checkPermission().catch(reportCrash);
  }, [foreground]);
  return usePermissionState(({ permission }) => permission);
};
