import { QUIET_HOURS_EXCEPTIONS } from './modules.js';
import { isQuietTime } from './quiet-hours.js';
import { activeMute, isKindOn, isPaused, moduleSettings } from './settings.js';

const passesQuietHours = ({ quietHours }, { module, kind }) =>
  Object.entries(QUIET_HOURS_EXCEPTIONS).some(
    ([name, kinds]) => quietHours[name] && kinds.includes(`${module}.${kind}`),
  );

function findSilencer(settings, alert, now) {
  if (!moduleSettings(settings, alert.module).enabled) return 'module';
  if (!isKindOn(settings, alert.module, alert.kind)) return 'kind';
  const mute = activeMute(settings, alert.muteId, now);
  if (mute && !(mute.mentionsOnly && alert.mentioned)) return 'mute';
  if (isPaused(settings, now)) return 'pause';
  if (isQuietTime(settings, now) && !passesQuietHours(settings, alert)) return 'quiet_hours';
  return null;
}

/**
 * Whether a user with these settings is alerted at `now` to `{ module, kind, muteId?, mentioned? }`, and if not, which
 * setting silenced it: `module`, `kind`, `mute`, `pause` or `quiet_hours`, the first that applies.
 */
export function decideAlert(settings, alert, now) {
  const silencedBy = findSilencer(settings, alert, now);
  return { alert: silencedBy === null, silencedBy };
}

/** For a chat message that a device fetches late, and that has no inbox row to say whether it was silenced then. */
export function wasSilenced(settings, alert, sentAt) {
  const { onSince } = moduleSettings(settings, alert.module);
  return sentAt < new Date(onSince ?? 0) || findSilencer(settings, alert, sentAt) !== null;
}
