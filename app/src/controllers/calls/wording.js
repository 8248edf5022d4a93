import { formatDuration } from '../../helpers/format';
import { t } from '../../helpers/i18n';
import { currentUser } from '../../repository/session';

/** What a `call` message says to the user who reads it. */
export const describeCall = ({ senderId, call: { isVideo, outcome, seconds } }) => {
  const kind = isVideo ? 'video' : 'voice';
  const isMissed = senderId !== currentUser()?.id && (outcome === 'missed' || outcome === 'busy');
  if (isMissed) return { isMissed, title: t(`calls.record.missed.${kind}`), detail: t('calls.record.callBack') };
  const title = t(`calls.${kind}`);
  if (outcome === 'completed') return { title, detail: formatDuration(seconds) };
  return { title, detail: outcome ? t(`calls.endings.${outcome}`) : t('calls.ongoing') };
};
