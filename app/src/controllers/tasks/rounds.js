import { decideShare, withShareMoved } from '../../../../domain/tasks/rounds.js';
import { ApiError } from '../../helpers/api-error';
import { newId } from '../../helpers/ids';
import { api } from '../client';
import { useAction } from '../queries';
import { queueChange, queueDeleted, useSyncedList, useSyncedRecord } from './synced-list';

export const roundList = (conversationId) => ({
  module: 'rounds',
  path: `/conversations/${conversationId}/rounds`,
  id: conversationId,
});

const shareList = ({ id, conversationId }) => ({ module: 'rounds', path: `/rounds/${id}/shares`, id: conversationId });

export const useRounds = (conversationId) => useSyncedList(roundList(conversationId));

export const useRound = (conversationId, id) => useSyncedRecord(roundList(conversationId), id);

export const useShares = (round) => useSyncedList(shareList(round));

export const useNudge = (round) => useAction('rounds', () => api.post(`/rounds/${round.id}/nudge`));

const writeFor = ({ id, title }) => ({ lane: `round/${id}`, text: title, alsoRefreshes: 'my-tasks' });

/** Resolves to the new round's id. */
export const addRound = async (chat, { currency, ...fields }) => {
  const body = { ...fields, id: newId() };
  const list = roundList(chat.id);
  const record = {
    ...body,
    currency,
    conversationId: chat.id,
    creatorId: chat.me.id,
    seriesId: body.id,
    number: 1,
    missingCount: chat.memberCount,
    waitingCount: 0,
    paidCount: 0,
    myStatus: 'missing',
    createdAt: new Date().toISOString(),
    isWhole: true,
  };
  await queueChange({ ...writeFor(body), path: list.path, body, edits: [{ list, record }] });
  return body.id;
};

export const editRound = (round, body) =>
  queueChange({
    ...writeFor({ ...round, ...body }),
    method: 'patch',
    path: `/rounds/${round.id}`,
    body,
    edits: [{ list: roundList(round.conversationId), record: { id: round.id, ...body } }],
  });

export const setRoundDeleted = (round, isDeleted) =>
  queueDeleted(
    { ...writeFor(round), list: roundList(round.conversationId), record: round, path: `/rounds/${round.id}` },
    isDeleted,
  );

/** `share` is `{id, status, tickedAt?}`, and `me` is the member who ticks it. */
export const setShareDone = async (round, share, me, done) => {
  const { status, error } = decideShare(round, share, me, done);
  if (error) throw new ApiError({ code: error });
  const isMine = share.id === me.id;
  const { missingCount, waitingCount, paidCount } = withShareMoved(round, share.status, status);
  const totals = { id: round.id, missingCount, waitingCount, paidCount, ...(isMine && { myStatus: status }) };
  const tickedAt = done ? (share.tickedAt ?? new Date().toISOString()) : null;
  return queueChange({
    ...writeFor(round),
    alsoRefreshes: isMine && 'my-tasks',
    method: 'put',
    path: `/rounds/${round.id}/shares/${share.id}`,
    body: { done },
    edits: [
      { list: roundList(round.conversationId), record: totals },
      { list: shareList(round), record: { id: share.id, status, tickedAt, confirmedBy: null } },
    ],
  });
};

export const setMyShareDone = (round, me, done) => setShareDone(round, { id: me.id, status: round.myStatus }, me, done);
