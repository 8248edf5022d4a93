const MODULE_DEFAULTS = { enabled: true, sound: true, preview: true, kinds: {} };

/** `modules` holds only what the user has changed, so that a kind added later starts on. */
export const DEFAULT_SETTINGS = {
  modules: {},
  mutes: [],
  pausedUntil: null,
  timeZone: 'UTC',
  quietHours: { enabled: false, from: '22:00', to: '06:00', allowOrders: false, allowCalls: false },
};

export const moduleSettings = (settings, module) => ({ ...MODULE_DEFAULTS, ...settings.modules[module] });

export const isKindOn = (settings, module, kind) => settings.modules[module]?.kinds[kind] !== false;

export const isPaused = ({ pausedUntil }, now) => Boolean(pausedUntil) && now < new Date(pausedUntil);

const isInForce = ({ until }, now) => !until || now < new Date(until);

export const activeMutes = ({ mutes }, now) => mutes.filter((mute) => isInForce(mute, now));

export const activeMute = ({ mutes }, id, now) => mutes.find((mute) => mute.id === id && isInForce(mute, now)) ?? null;

// The server applies these to what it stores, and the app to what it shows while a change waits to be sent.

export function withModuleChanges(settings, module, changes) {
  const before = moduleSettings(settings, module);
  const after = { ...before, ...changes, kinds: { ...before.kinds, ...changes.kinds } };
  return { ...settings, modules: { ...settings.modules, [module]: after } };
}

export const withChanges = (settings, changes) => ({
  ...settings,
  ...changes,
  quietHours: { ...settings.quietHours, ...changes.quietHours },
});

export const withoutMute = (settings, id) => ({ ...settings, mutes: settings.mutes.filter((mute) => mute.id !== id) });

export const withMute = (settings, { id, name = '', until = null, mentionsOnly = false }) => ({
  ...settings,
  mutes: [...withoutMute(settings, id).mutes, { id, name, until, mentionsOnly }],
});
