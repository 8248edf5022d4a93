/** Whether a user with these settings is alerted, and if not, which setting silenced it. */
export function decideAlert(settings, { module }) {
  if (settings.modulesOff.includes(module)) return { alert: false, silencedBy: 'module' };
  return { alert: true, silencedBy: null };
}
