import { CHAT_LIMITS } from '../../../../domain/limits/chat.js';
import { firstSeqOf, hasOlder, lastSeqOf, withChanges } from './log.js';

const { messagesPerPage, mostMessagesPerPage } = CHAT_LIMITS;

const pageSize = (wanted) => Math.max(messagesPerPage, Math.min(mostMessagesPerPage, wanted));

const fetchPage = (api, chat, params) => api.get(`/conversations/${chat.id}/messages`, params);

const fetchChanges = async (api, chat, log) => {
  const changed = [];
  let page;
  do {
    page = await fetchPage(api, chat, { since: log.rev, limit: mostMessagesPerPage, cursor: page?.next });
    changed.push(...page.items);
  } while (page.next);
  return withChanges(log, changed, Math.max(page.rev, ...changed.map(({ rev }) => rev)));
};

/** Brings a log up to date. One that is missing, or too far behind to be worth it, starts again from the end. */
export const fetchCurrent = async (api, chat, log) => {
  if (log && chat.rev - log.rev <= mostMessagesPerPage) return fetchChanges(api, chat, log);
  const missed = chat.lastSeq - (log ? lastSeqOf(log) : chat.deliveredSeq);
  const { items, rev } = await fetchPage(api, chat, { limit: pageSize(missed) });
  return { joinedSeq: chat.joinedSeq, rev, messages: items };
};

/** Adds one page before the log's start, large enough to reach `seq` if a page can. */
export const fetchOlder = async (api, chat, log, seq) => {
  if (!hasOlder(log)) return log;
  const before = firstSeqOf(log);
  const { items } = await fetchPage(api, chat, { before, limit: pageSize(before - seq) });
  return { ...log, messages: [...items, ...log.messages] };
};
