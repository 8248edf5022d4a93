import { defineHandIn } from '../../core/hand-ins.js';

/** Returns `get(ctx)` for something that each server makes once, with `create(ctx)`, and keeps in memory. */
export function perServer(create) {
  const kept = defineHandIn();
  return (ctx) => {
    if (!kept.get(ctx, 'value')) kept.add(ctx, 'value', create(ctx));
    return kept.get(ctx, 'value');
  };
}
