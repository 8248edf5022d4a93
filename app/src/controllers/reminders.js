import { DAY, HOUR } from '../../../domain/durations.js';
import { decideAlert } from '../../../domain/notifications/decide.js';
import { reportCrash } from '../helpers/crashes';
import { languageLoaded } from '../helpers/i18n';
import { createLimiter } from '../helpers/limiter';
import { scheduleAlerts } from '../helpers/system-alerts';
import { useAlertMemory, useReminders } from '../repository/alerts';
import { checkPermission, usePermissionState } from './alert-permission';
import { dressAlert, showAlerts } from './alerts';
import { currentSettings, watchSettings } from './notification-settings';
import { onSession } from './session';

/** iOS keeps at most 64. */
const MOST_SCHEDULED = 50;

const inTurn = createLimiter(1);

/**
 * Replaces the reminders of `source` with `{id, at, module, kind, link, title, body, muteId?}`, where `at` is in
 * milliseconds. They fire with no network and obey the notification settings. New ones in the past are left out.
 */
export const setReminders = (source, reminders) => {
  const { sets } = useReminders.getState();
  const known = new Set(sets[source]?.map(({ id }) => id));
  const kept = reminders.filter(({ id, at }) => at > Date.now() || known.has(id));
  if (JSON.stringify(kept) !== JSON.stringify(sets[source] ?? []))
    useReminders.setState({ sets: { ...sets, [source]: kept } });
};

const recentAndComing = () =>
  Object.values(useReminders.getState().sets)
    .flat()
    .filter(({ at }) => at > Date.now() - DAY)
    .sort((a, b) => a.at - b.at);

/** A reminder is judged by the settings as they will stand at its time, so that quiet hours and pauses count. */
const allowedReminders = (settings) =>
  recentAndComing().filter((reminder) => decideAlert(settings, reminder, new Date(reminder.at)).alert);

const handToSystem = async () => {
  const settings = currentSettings();
  const { seenIds } = useAlertMemory.getState();
  const { handedOver: before } = useReminders.getState();
  const allowed = allowedReminders(settings);
  const past = allowed.filter(({ id, at }) => at <= Date.now() && id in before);
  const coming = allowed.filter(({ id, at }) => at > Date.now() && !seenIds.includes(id)).slice(0, MOST_SCHEDULED);
  const alerts = [...past, ...coming].map((reminder) =>
    dressAlert(settings, { ...reminder, tag: `reminder/${reminder.id}` }),
  );
  const accepted = (await scheduleAlerts(alerts)) ? alerts : past;
  useReminders.setState({ handedOver: Object.fromEntries(accepted.map(({ id, at }) => [id, at])) });
};

/** One that fell due while silenced is dropped, so that turning a switch back on replays nothing. */
const dropSilenced = (settings) => {
  const isKept = (reminder) => reminder.at > Date.now() || decideAlert(settings, reminder, new Date(reminder.at)).alert;
  for (const [source, reminders] of Object.entries(useReminders.getState().sets))
    setReminders(source, reminders.filter(isKept));
};

onSession(() => {
  let running = true;
  let timer;
  let settings = currentSettings();

  /** The app shows what the system cannot: on the web, or without the permission. */
  const update = async () => {
    await languageLoaded();
    if (!running) return;
    dropSilenced(settings);
    settings = currentSettings();
    await showAlerts(recentAndComing().filter(({ at }) => at <= Date.now()));
    await handToSystem();
    const next = recentAndComing().find(({ at }) => at > Date.now());
    clearTimeout(timer);
    if (next && running) timer = setTimeout(updateInTurn, Math.min(next.at - Date.now(), HOUR));
  };
  const updateInTurn = () => inTurn(update).catch(reportCrash);

  const isComing = (id) => useReminders.getState().handedOver[id] > Date.now();
  const stops = [
    useReminders.subscribe((now, before) => now.sets !== before.sets && updateInTurn()),
    // The server's alert for a reminder can come before the phone's.
    useAlertMemory.subscribe(
      (now, before) => now.seenIds !== before.seenIds && now.seenIds.some(isComing) && updateInTurn(),
    ),
    usePermissionState.subscribe((now, before) => now.permission !== before.permission && updateInTurn()),
    watchSettings(updateInTurn),
  ];
  checkPermission().catch(reportCrash);
  updateInTurn();

  return () => {
    running = false;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    return inTurn(() => scheduleAlerts([]));
  };
});
