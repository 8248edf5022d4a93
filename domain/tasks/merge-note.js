import { diff3Merge } from 'node-diff3';
import { NOTE_LIMITS } from '../limits/tasks.js';

/** `lines` less one occurrence of each of `others`. */
const without = (lines, others) => {
  const spare = new Map();
  for (const line of others) spare.set(line, (spare.get(line) ?? 0) + 1);
  return lines.filter((line) => !(spare.get(line) > 0 && spare.set(line, spare.get(line) - 1)));
};

/** Where both sides touched the same stretch: the stored lines that the edit did not remove, then the ones it added. */
const keepBoth = ({ o: base, a: stored, b: edited }) => {
  const [addedThere, removedThere] = [without(stored, base), without(base, stored)];
  const [addedHere, removedHere] = [without(edited, base), without(base, edited)];
  const removedOnlyHere = without(removedHere, removedThere);
  const addedOnlyHere = without(addedHere, addedThere);
  const rewroteSameLine = without(removedHere, removedOnlyHere).some((line) => line.trim());
  return {
    lines: [...without(stored, removedOnlyHere), ...addedOnlyHere],
    conflicted: rewroteSameLine && addedOnlyHere.length > 0 && without(addedThere, addedHere).length > 0,
  };
};

/**
 * Applies an edit of `base` to a note that has meanwhile become `stored`: `{text, conflicted}`. No line that either
 * side wrote is lost. `conflicted` means that both rewrote one line, and that both versions of it are there.
 */
export const mergeNote = ({ base, stored, edited }) => {
  if (stored === base || stored === edited) return { text: edited, conflicted: false };
  const [o, a, b] = [base, stored, edited].map((text) => (text ? text.split('\n') : []));
  // Comparing takes quadratic time, so a very long note counts as one stretch.
  const isLong = Math.max(o.length, a.length, b.length) > NOTE_LIMITS.linesCompared;
  const regions = isLong ? [{ conflict: { o, a, b } }] : diff3Merge(a, o, b);
  const parts = regions.map(({ ok, conflict }) => (ok ? { lines: ok } : keepBoth(conflict)));
  return { text: parts.flatMap(({ lines }) => lines).join('\n'), conflicted: parts.some((part) => part.conflicted) };
};
