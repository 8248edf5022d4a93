import { chatLink } from '../../../../domain/chat/messages.js';
import { moduleSettings } from '../../../../domain/notifications/settings.js';
import { ring, RINGS_IN_BACKGROUND } from '../../helpers/calls/sound';
import { reportCrash } from '../../helpers/crashes';
import { t } from '../../helpers/i18n';
import { useConnection } from '../../repository/connection';
import { clearAlerts, showAlerts } from '../alerts';
import { currentSettings } from '../notification-settings';

/** Rings with the app in front, and through a notification otherwise. Returns what stops both. */
export const startRinging = ({ id, conversationId, title, isVideo }) => {
  const link = `${chatLink(conversationId)}?call=${id}`;
  const body = t(`calls.incoming.${isVideo ? 'video' : 'voice'}`);
  let stopTone;
  let alerting;

  const silence = () => {
    stopTone?.();
    stopTone = null;
  };

  const follow = async () => {
    const { foreground } = useConnection.getState();
    if (!foreground && !RINGS_IN_BACKGROUND) silence();
    else if (moduleSettings(currentSettings(), 'chat').sound) stopTone ??= ring();
    if (foreground) return clearAlerts(link);
    alerting = showAlerts([{ id, module: 'chat', kind: 'call', link, title, body, ringing: true }]);
  };

  follow().catch(reportCrash);
  const unsubscribe = useConnection.subscribe(
    (now, before) => now.foreground !== before.foreground && follow().catch(reportCrash),
  );
  return () => {
    unsubscribe();
    silence();
    // A notification that is still on its way must not be left ringing.
    Promise.resolve(alerting).then(() => clearAlerts(link));
  };
};
