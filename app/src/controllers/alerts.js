import { decideAlert, wasSilenced } from '../../../domain/notifications/decide.js';
import { TEST_KIND } from '../../../domain/notifications/modules.js';
import { moduleSettings } from '../../../domain/notifications/settings.js';
import { reportCrash } from '../helpers/crashes';
import { t } from '../helpers/i18n';
import { openPath } from '../helpers/links';
import { cancelAlert, displayAlert, nudge } from '../helpers/system-alerts';
import { useAlertMemory, useAlertStage, useReminders, useSavedSettings } from '../repository/alerts';
import { useConnection } from '../repository/connection';
import { currentUser } from '../repository/session';
import { currentSettings } from './notification-settings';
import { queueWrite } from './writes';

export { offerNotifications } from './alert-permission';
export { onCatchUp } from './catch-up';

const REMEMBERED_IDS = 200;
const REMEMBERED_LINKS = 100;
const IDS_PER_LINK = 20;
/** More places than this with news, in one module and at one moment, become one summary. */
const SHOWN_APART = 3;
const LONGEST_TEXT = 200;
const CHAT_LIST = '/';

const groupBy = (items, field) => {
  const groups = new Map();
  for (const item of items) groups.set(item[field], [...(groups.get(item[field]) ?? []), item]);
  return [...groups];
};

/** Whether `link` leads to the screen in front of the user. The screen's path may have parameters that it lacks. */
const isOpen = (link) => {
  const [path, query] = link.split('?');
  const [openPath, openQuery = ''] = useAlertStage.getState().screen?.split('?') ?? [];
  const hasParameters = !query || query.split('&').every((pair) => openQuery.split('&').includes(pair));
  return useConnection.getState().foreground && path === openPath && hasParameters;
};

/** Adds `sound`, and hides the words if the module's previews are off. */
export const dressAlert = (settings, alert, count = 1) => {
  const { sound, preview } = moduleSettings(settings, alert.module);
  if (!preview) {
    return {
      ...alert,
      sound,
      title: t(`notifications.modules.${alert.module}`),
      body: t('notifications.hidden', { count }),
    };
  }
  const body = [...(alert.body ?? '')].slice(0, LONGEST_TEXT).join('');
  return { ...alert, sound, body: count > 1 ? t('notifications.several', { count, body }) : body };
};

const present = async (alert) => {
  const { foreground } = useConnection.getState();
  // A test is there to show what the system does.
  if ((!foreground || alert.kind === TEST_KIND) && (await displayAlert(alert))) return;
  // With the app open, a call has its own screen.
  if (!foreground || alert.ringing) return;
  useAlertStage.setState({ banner: alert });
  if (alert.sound) nudge();
};

/** Notes alerts as shown under `tag`, and returns how many now wait behind their link. */
const addWaiting = (link, tag, alerts) => {
  const { [link]: before, ...others } = useAlertMemory.getState().waiting;
  const count = (before?.count ?? 0) + alerts.length;
  const inboxIds = [...(before?.inboxIds ?? []), ...alerts.flatMap(({ inboxId }) => inboxId ?? [])].slice(
    -IDS_PER_LINK,
  );
  const entries = [...Object.entries(others), [link, { tag, count, inboxIds }]].slice(-REMEMBERED_LINKS);
  useAlertMemory.setState({ waiting: Object.fromEntries(entries) });
  if (before && before.tag !== tag) cancelIfUnused(before.tag);
  return count;
};

const cancelIfUnused = (tag) => {
  if (Object.values(useAlertMemory.getState().waiting).some((entry) => entry.tag === tag)) return;
  if (useAlertStage.getState().banner?.tag === tag) useAlertStage.setState({ banner: null });
  cancelAlert(tag).catch(reportCrash);
};

const collapse = (settings, module, alerts) => {
  const byLink = groupBy(alerts, 'link');
  if (byLink.length <= SHOWN_APART) {
    return byLink.map(([link, group]) => {
      const last = group.at(-1);
      // Each module's test stands alone, though they all lead to the inbox.
      if (last.kind === TEST_KIND) return dressAlert(settings, { ...last, tag: `test/${module}` });
      return dressAlert(settings, { ...last, tag: link }, addWaiting(link, link, group));
    });
  }
  const tag = `summary/${module}`;
  byLink.forEach(([link, group]) => addWaiting(link, tag, group));
  const link = alerts.some(({ inboxId }) => inboxId) ? `/notifications?module=${module}` : CHAT_LIST;
  const title = t(`notifications.modules.${module}`);
  const body = t('notifications.missed', { count: alerts.length });
  return [{ tag, module, link, title, body, sound: moduleSettings(settings, module).sound }];
};

/** Takes `{ids}`, or `{upTo, module?}` for everything up to a time. A failure to store it is shown by the storage. */
export const markInboxRead = (body) =>
  queueWrite({ module: 'notifications', path: '/notifications/read', body, patient: true }).catch(() => {});

const markRead = (ids) => ids.length && markInboxRead({ ids });

/** A chat message is no news if the list in front shows it, if it is from before signing in here, or was silenced. */
const isOldNews = (alert) => {
  if (!alert.sentAt) return false;
  const sentAt = new Date(alert.sentAt);
  const { startedAt } = useAlertMemory.getState();
  if (isOpen(CHAT_LIST) || !startedAt || sentAt < new Date(startedAt)) return true;
  // Only the settings that the server has were in force when it was sent.
  return wasSilenced(useSavedSettings.getState().settings, alert, sentAt);
};

/**
 * Alerts the user to `{id, module, kind, link, title, body, muteId?, mentioned?, sentAt?, ringing?}`, once for each id and
 * only as their settings allow: as a banner with the app open, and otherwise through the system.
 */
export const showAlerts = async (alerts) => {
  if (!currentUser()) return;
  const { seenIds } = useAlertMemory.getState();
  const unseen = alerts.filter(({ id }) => !seenIds.includes(id));
  if (!unseen.length) return;
  useAlertMemory.setState({ seenIds: [...seenIds, ...unseen.map(({ id }) => id)].slice(-REMEMBERED_IDS) });

  const onScreen = unseen.filter(({ link, kind }) => kind !== TEST_KIND && isOpen(link));
  markRead(onScreen.flatMap(({ inboxId }) => inboxId ?? []));

  const settings = currentSettings();
  const now = new Date();
  const { handedOver } = useReminders.getState();
  const isShownBySystem = ({ id }) => handedOver[id] <= now.getTime();
  const due = unseen.filter(
    (alert) =>
      !onScreen.includes(alert) &&
      !isShownBySystem(alert) &&
      !isOldNews(alert) &&
      decideAlert(settings, alert, now).alert,
  );
  const collapsed = groupBy(due, 'module').flatMap(([module, group]) => collapse(settings, module, group));
  for (const alert of collapsed) await present(alert).catch(reportCrash);
};

/** Takes away the alert that leads to `link`, because it has been read here or on another device. */
export const clearAlerts = (link) => {
  const { [link]: cleared, ...waiting } = useAlertMemory.getState().waiting;
  if (!cleared) return;
  useAlertMemory.setState({ waiting });
  cancelIfUnused(cleared.tag);
};

/** Looking at a screen reads the alerts that lead to it. */
export const readOpenScreen = () => {
  for (const [link, { inboxIds }] of Object.entries(useAlertMemory.getState().waiting)) {
    if (!isOpen(link)) continue;
    markRead(inboxIds);
    clearAlerts(link);
  }
};

export const dismissBanner = () => useAlertStage.setState({ banner: null });

export const openAlert = (link) => {
  dismissBanner();
  openPath(link);
};
