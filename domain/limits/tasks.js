export const TASK_LIMITS = {
  titleLength: 200,
  openPerConversation: 3000,
  pastedAtOnce: 100,
  firstDate: '2000-01-01',
  lastDate: '2099-12-31',
  reminderMinutes: 8 * 60,
  undoDays: 7,
  mineListed: 500,
  syncPageSize: 500,
  creates: { name: 'task-creates', points: 300, seconds: 600 },
  changes: { name: 'task-changes', points: 1200, seconds: 600 },
};

export const ROUND_LIMITS = {
  openPerConversation: 50,
};

export const NOTE_LIMITS = {
  textLength: 10_000,
  perList: 300,
  linesCompared: 1000,
  saves: { name: 'note-saves', points: 1200, seconds: 600 },
};

export const CALCULATOR_LIMITS = {
  sumLength: 200,
  wholeDigits: 24,
  decimals: 10,
  history: 20,
};
