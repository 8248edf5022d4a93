import { NOTIFICATION_MODULES, TEST_KIND } from '../../../domain/notifications/modules.js';
import { defineHandIn } from '../../core/hand-ins.js';

const kinds = defineHandIn();

/**
 * Adds kinds of alert to one of the seven modules. Each is a switch, named by `alertKinds.<module>.<kind>`, and listed
 * after those already there unless `first`.
 */
export function registerAlertKinds(ctx, module, names, { first = false } = {}) {
  if (!NOTIFICATION_MODULES.includes(module)) throw new Error(`${module} is not a module with notifications`);
  kinds.add(ctx, module, [...new Set([...(first ? names : []), ...kindsOf(ctx, module), ...names])]);
}

export const kindsOf = (ctx, module) => kinds.get(ctx, module) ?? [];

export const allKinds = (ctx) =>
  Object.fromEntries(NOTIFICATION_MODULES.map((module) => [module, kindsOf(ctx, module)]));

export const isAlertKind = (ctx, module, kind) => kind === TEST_KIND || kindsOf(ctx, module).includes(kind);
