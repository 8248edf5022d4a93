import { DEFAULT_LANGUAGE } from '../../../domain/languages.js';
import {
  CAN_STAY_REACHABLE,
  defineBackgroundWork,
  startCatchingUp,
  startStayingReachable,
  stopCatchingUp,
  stopStayingReachable,
} from '../helpers/background';
import { reportCrash } from '../helpers/crashes';
import { currentLanguage, languageLoaded, setLanguage } from '../helpers/i18n';
import { openPath } from '../helpers/links';
import { watchAlertTaps } from '../helpers/system-alerts';
import { useReachability } from '../repository/alerts';
import { useConnection } from '../repository/connection';
import { currentUser, readSavedSession } from '../repository/session';
import { catchUp } from './catch-up';
import { startRuntime } from './runtime';
import { onSession } from './session';

/** With no screen, nothing else has chosen the language. */
const startUnseen = async () => {
  if (!currentLanguage()) await setLanguage((await readSavedSession()).user?.language ?? DEFAULT_LANGUAGE);
  await startRuntime();
};

const catchUpUnseen = async () => {
  await startUnseen();
  if (currentUser()) await catchUp();
};

/** Android lets a service start only while the app is in front. */
const followReachability = async () => {
  if (!useReachability.getState().stayReachable) return stopStayingReachable();
  await languageLoaded();
  if (useConnection.getState().foreground) await startStayingReachable();
};

const runService = () => {
  const follow = () => followReachability().catch(reportCrash);
  const isWanted = () => useReachability.getState().stayReachable;
  const stops = [
    useReachability.subscribe((now, before) => now.stayReachable !== before.stayReachable && follow()),
    useConnection.subscribe((now, before) => now.foreground && !before.foreground && isWanted() && follow()),
  ];
  if (isWanted()) follow();
  return () => {
    stops.forEach((stop) => stop());
    return isWanted() && stopStayingReachable();
  };
};

/** Call it as the bundle loads. */
export const setUpBackground = () => {
  defineBackgroundWork({ start: startUnseen, catchUp: catchUpUnseen });
  watchAlertTaps(openPath);
  onSession(() => {
    startCatchingUp().catch(reportCrash);
    return stopCatchingUp;
  });
  if (CAN_STAY_REACHABLE) onSession(runService);
};
