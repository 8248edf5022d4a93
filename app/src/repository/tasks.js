import { CALCULATOR_LIMITS } from '../../../domain/limits/tasks.js';
import { createUserStore } from './user-store';

/** What is typed in each conversation's "Add a task" line. */
export const useTaskDrafts = createUserStore('task-drafts', () => ({}));

export const useCalculatorHistory = createUserStore('calculator', (set) => ({
  /** Newest first: `{value, working}`. */
  sums: [],
  remember: ({ value, working }) =>
    set(({ sums }) => ({
      sums: [{ value, working }, ...sums.filter((sum) => sum.working !== working)].slice(0, CALCULATOR_LIMITS.history),
    })),
  forget: () => set({ sums: [] }),
}));
