import { defineHandIn } from '../../core/hand-ins.js';

const kinds = defineHandIn();

/** Adds kinds of alert to one of the seven modules. Each is a switch, named by `alertKinds.<module>.<kind>`. */
export function registerAlertKinds(ctx, module, names) {
  for (const kind of names) kinds.add(ctx, `${module}.${kind}`, { module, kind });
}

export const isAlertKind = (ctx, module, kind) => Boolean(kinds.get(ctx, `${module}.${kind}`));
