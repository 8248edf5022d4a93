// `member` is `{id, isAdmin, isDirect}`: someone in the conversation, and whether that is a chat of two.

export const mayManageTask = (task, member) => member.isAdmin || task.creatorId === member.id;

export const mayTickTask = (task, member) =>
  !task.assigneeId || task.assigneeId === member.id || mayManageTask(task, member);

/** Whoever may tick a task may also reword it, move it or hand it on. */
export const mayEditTask = mayTickTask;

export const mayManageRound = mayManageTask;

/** Confirming, ticking for others and nudging. A chat of two has no admin, so there it falls to the round's creator. */
export const mayRunRound = (round, member) => member.isAdmin || (member.isDirect && round.creatorId === member.id);

export const mayReadNote = (note, member) => note.shared || note.ownerId === member.id;

export const mayShareNote = (note, member) => note.ownerId === member.id;

export const mayDeleteNote = (note, member) => note.ownerId === member.id || (note.shared && member.isAdmin);
