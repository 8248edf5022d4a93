// A log is `{joinedSeq, rev, messages}`: the end of a conversation, oldest first and without holes, as it stood at `rev`.

export const lastSeqOf = (log) => log.messages.at(-1)?.seq ?? log.joinedSeq;

export const firstSeqOf = (log) => log.messages[0]?.seq ?? log.joinedSeq + 1;

export const hasOlder = (log) => firstSeqOf(log) > log.joinedSeq + 1;

export const messageAt = (log, seq) => log.messages[seq - firstSeqOf(log)];

export const messagesAfter = (log, seq) => log.messages.slice(Math.max(0, seq + 1 - firstSeqOf(log)));

/** Takes in everything that changed up to `rev`. Changes to messages older than the log are not its concern. */
export const withChanges = (log, changed, rev) => {
  const first = firstSeqOf(log);
  const messages = [...log.messages];
  for (const message of [...changed].sort((a, b) => a.seq - b.seq)) {
    const at = message.seq - first;
    if (at === messages.length || messages[at]?.rev < message.rev) messages[at] = message;
  }
  return { ...log, rev: Math.max(log.rev, rev), messages };
};
