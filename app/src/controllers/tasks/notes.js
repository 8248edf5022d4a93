import { splitIntoMessages } from '../../../../domain/tasks/notes.js';
import { currentUser } from '../../repository/session';
import { sendMessage } from '../chat/actions';
import { queueChange, queueDeleted, useSyncedList, useSyncedRecord } from './synced-list';
import { myself } from './tasks';

/** A conversation's notes, or without one My notes. Those that the user wrote are never evicted from the phone. */
export const noteList = (conversationId) => ({
  module: 'notes',
  path: conversationId ? `/notes?conversationId=${conversationId}` : '/notes',
  id: conversationId || currentUser()?.id,
  keptFor: currentUser()?.id,
});

export const useNotes = (conversationId) => useSyncedList(noteList(conversationId));

export const useNote = (conversationId, id) => useSyncedRecord(noteList(conversationId), id);

const queueNote = ({ id, conversationId }, shown, write) =>
  queueChange({ lane: `note/${id}`, edits: [{ list: noteList(conversationId), record: { id, ...shown } }], ...write });

const written = (text) => ({ text, updatedBy: myself(), updatedAt: new Date().toISOString() });

export const addNote = ({ id, conversationId = null }, text) => {
  const body = { id, conversationId, text };
  const shown = { ...body, ...written(text), ownerId: currentUser().id, shared: false, isWhole: true };
  return queueNote(body, shown, { path: '/notes', body, text });
};

/** The server merges the step from `baseText` to `text` with whatever others wrote meanwhile. */
export const saveNoteText = (note, baseText, text) =>
  queueNote(note, written(text), {
    path: `/notes/${note.id}/edits`,
    body: { baseText, text },
    merge: { keep: ['baseText'] },
    text,
  });

export const editNote = (note, body) =>
  queueNote(note, body, { method: 'patch', path: `/notes/${note.id}`, body, text: note.text });

export const setNoteDeleted = (note, isDeleted) =>
  queueDeleted(
    {
      lane: `note/${note.id}`,
      list: noteList(note.conversationId),
      record: note,
      path: `/notes/${note.id}`,
      text: note.text,
    },
    isDeleted,
  );

export const sendNote = async (text, conversationIds) => {
  for (const conversationId of conversationIds) {
    for (const body of splitIntoMessages(text)) await sendMessage(conversationId, { body });
  }
};
