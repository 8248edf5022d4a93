import { useMemo } from 'react';
import { NOTIFICATION_LIMITS } from '../../../domain/limits/notifications.js';
import {
  activeMute,
  DEFAULT_SETTINGS,
  withChanges,
  withModuleChanges,
  withMute,
  withoutMute,
} from '../../../domain/notifications/settings.js';
import { toastError } from '../helpers/toast';
import { useSavedSettings } from '../repository/alerts';
import { api } from './client';
import { outbox, registerKind, useOutboxItems } from './outbox';

const KIND = 'notification-setting';

/** Each change: how it is sent, and how it looks until the server has it. */
const CHANGES = {
  module: {
    send: ({ module, ...changes }) => api.put(`/notification-prefs/${module}`, changes),
    apply: (settings, { module, ...changes }) => withModuleChanges(settings, module, changes),
  },
  general: { send: (changes) => api.patch('/notification-settings', changes), apply: withChanges },
  mute: { send: ({ id, ...mute }) => api.put(`/notification-mutes/${id}`, mute), apply: withMute },
  unmute: {
    send: ({ id }) => api.delete(`/notification-mutes/${id}`),
    apply: (settings, { id }) => withoutMute(settings, id),
  },
};

const applyChange = (settings, { what, change }) => CHANGES[what].apply(settings, change);

registerKind(KIND, {
  send: async (payload) => {
    await CHANGES[payload.what].send(payload.change);
    useSavedSettings.setState(({ settings }) => ({ settings: applyChange(settings ?? DEFAULT_SETTINGS, payload) }));
  },
});

// A refused change has no screen to wait on: say why, and let the switch fall back.
outbox.on('failed', ({ id, kind, error }) => {
  if (kind !== KIND) return;
  toastError(error);
  outbox.discard(id);
});

const isWaitingChange = ({ kind, status }) => kind === KIND && status === 'sending';

const overlay = (saved, items) => items.map(({ payload }) => payload).reduce(applyChange, saved ?? DEFAULT_SETTINGS);

/** The settings in force on this phone, changes that have yet to reach the server included. */
export const currentSettings = () =>
  overlay(useSavedSettings.getState().settings, outbox.items().filter(isWaitingChange));

export const useNotificationSettings = () => {
  const saved = useSavedSettings(({ settings }) => settings);
  const waiting = useOutboxItems(isWaitingChange);
  return useMemo(() => overlay(saved, waiting), [saved, waiting]);
};

export const watchSettings = (listener) => {
  let last = JSON.stringify(currentSettings());
  const check = () => {
    const before = last;
    last = JSON.stringify(currentSettings());
    if (last !== before) listener();
  };
  const stops = [useSavedSettings.subscribe(check), outbox.on('change', check)];
  return () => stops.forEach((stop) => stop());
};

/** Resolves once the server has every change made so far, or at once if it has. */
export const settingsSent = () =>
  new Promise((resolve) => {
    const check = () => {
      if (outbox.items().some(isWaitingChange)) return;
      stop();
      resolve();
    };
    const stop = outbox.on('change', check);
    check();
  });

// A failure to store it is shown by the storage.
const queue = (what, change) =>
  outbox.enqueue({ kind: KIND, lane: KIND, patient: true, payload: { what, change } }).catch(() => {});

/** `changes` are any of `{enabled, sound, preview, kinds: {kind: boolean}}`. */
export const changeModule = (module, changes) => queue('module', { module, ...changes });

/** `changes` are any of `{pausedUntil, timeZone, quietHours: {enabled, from, to, allowOrders, allowCalls}}`. */
export const changeSettings = (changes) => queue('general', changes);

/** `{id, name, until, mentionsOnly}`; `until: null` is for always. */
export const mute = ({ name = '', ...muted }) =>
  queue('mute', { ...muted, name: [...name].slice(0, NOTIFICATION_LIMITS.muteNameLength).join('') });

export const unmute = (id) => queue('unmute', { id });

/** The mute that is in force on a conversation or a community, or null. */
export const useMute = (id) => activeMute(useNotificationSettings(), id, new Date());
