/**
 * A place where later modules hand an earlier one what it must know of them, by name.
 * Each server has its own, because several can run in one process.
 */
export function defineHandIn() {
  const key = Symbol('hand-in');
  const entriesOf = (ctx) => ctx.handIns.get(key) ?? ctx.handIns.set(key, new Map()).get(key);
  return {
    add: (ctx, name, entry) => void entriesOf(ctx).set(name, entry),
    get: (ctx, name) => entriesOf(ctx).get(name),
    all: (ctx) => [...entriesOf(ctx)],
  };
}
