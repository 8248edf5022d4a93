import { useEffect, useState } from 'react';
import { pickLanguage } from '../../../domain/languages.js';
import { loadFonts } from '../helpers/fonts';
import { setLanguage } from '../helpers/i18n';
import { deviceLanguages } from '../helpers/writing';
import { useOnline } from '../repository/connection';
import { setDeviceSettings, useDeviceSettings } from '../repository/device-settings';
import { useSession } from '../repository/session';

const fontsSettled = loadFonts().catch(() => {});

/** Keeps the app in the account's language, else the one last chosen here, else the phone's. Null until it can be read. */
export const useAppLanguage = () => {
  const known = useSession(({ status }) => status !== 'loading');
  const ofAccount = useSession(({ user }) => (user?.name ? user.language : null));
  const ofDevice = useDeviceSettings(({ language }) => language);
  const online = useOnline();
  const [shown, setShown] = useState(null);
  const wanted = pickLanguage([ofAccount, ofDevice, ...deviceLanguages()]);

  useEffect(() => {
    if (!known || wanted === shown) return;
    // A download that fails is tried again when the connection changes.
    Promise.all([setLanguage(wanted), fontsSettled]).then(
      () => setShown(wanted),
      () => {},
    );
  }, [known, wanted, shown, online]);

  useEffect(() => {
    if (ofAccount) setDeviceSettings({ language: ofAccount });
  }, [ofAccount]);

  return shown;
};
