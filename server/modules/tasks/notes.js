import { NOTE_LIMITS } from '../../../domain/limits/tasks.js';
import { mergeNote } from '../../../domain/tasks/merge-note.js';
import { mayDeleteNote, mayReadNote, mayShareNote } from '../../../domain/tasks/permissions.js';
import { applyOnce, createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { badField, conflict, forbidden, notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';
import { personOf } from '../accounts/users.js';
import { announce } from './alerts.js';
import { checkMayWrite, memberIn, postLine } from './conversation.js';
import { checkUndoable, countRows, differences } from './fields.js';
import { nextRev, pageByRev } from './revs.js';

const scopeOf = ({ conversationId, ownerId }) => conversationId ?? ownerId;

const selectNotes = (ctx) =>
  ctx.db.selectFrom('notes').selectAll().select(personOf('notes.updatedById').as('updatedBy'));

const findNote = (ctx, id) => selectNotes(ctx).where('id', '=', id).executeTakeFirst();

const readerOf = (ctx, user, conversationId, options) =>
  conversationId ? memberIn(ctx, conversationId, user, options) : { id: user.id };

const announceNote = (ctx, note, isSeenByAll) =>
  isSeenByAll
    ? announce(ctx, 'notes', note.conversationId)
    : announceChange(ctx, [note.ownerId], 'notes', scopeOf(note));

/** A conversation's notes, or without one the user's own that belong to none. */
export async function listNotes(ctx, user, { conversationId, ...page }) {
  await readerOf(ctx, user, conversationId);
  const isOwn = (eb) => eb('ownerId', '=', user.id);
  const notes = conversationId
    ? selectNotes(ctx)
        .where('conversationId', '=', conversationId)
        .where((eb) => isOwn(eb).or('wasShared', '=', true))
    : selectNotes(ctx).where('conversationId', 'is', null).where(isOwn);
  const isVisible = (eb) => eb.parens(eb('deletedAt', 'is', null).and(isOwn(eb).or('shared', '=', true)));
  return pageByRev(notes, page, { table: 'notes', isVisible });
}

async function checkShareable(ctx, user, member) {
  if (!member.conversationId) throw badField('shared', 'note_needs_chat');
  await checkMayWrite(ctx, user, member);
}

export async function addNote(ctx, user, { id, conversationId = null, text, shared = false }) {
  await ctx.limit(NOTE_LIMITS.saves, user.id);
  return inTransaction(ctx, async (ctx) => {
    const member = await readerOf(ctx, user, conversationId, { lock: true });
    const noteId = await createOnce(ctx, { table: 'notes', id, by: { ownerId: user.id } }, async (ctx, id) => {
      if (shared) await checkShareable(ctx, user, member);
      const note = { id, ownerId: user.id, conversationId, text, shared, wasShared: shared };
      const rev = await nextRev(ctx, scopeOf(note));
      const own = ctx.db.selectFrom('notes').where('ownerId', '=', user.id).where('deletedAt', 'is', null);
      if (
        (await countRows(own.where('conversationId', 'is not distinct from', conversationId))) >= NOTE_LIMITS.perList
      ) {
        throw conflict('too_many_notes', { max: NOTE_LIMITS.perList });
      }
      await ctx.db
        .insertInto('notes')
        .values({ ...note, rev, updatedById: user.id, updatedAt: ctx.clock.now() })
        .execute();
      if (shared) await postLine(ctx, member, 'note_shared');
      await announceNote(ctx, note, shared);
    });
    return findNote(ctx, noteId);
  });
}

/** Runs `change(ctx, note, member)` on a note that the user may read, and stores the columns that it gives. */
async function changeNote(ctx, user, id, change) {
  await ctx.limit(NOTE_LIMITS.saves, user.id);
  return inTransaction(ctx, async (ctx) => {
    const found = await findNote(ctx, id);
    if (!found || !mayReadNote(found, user)) throw notFound('note_gone');
    const member = await readerOf(ctx, user, found.conversationId, { lock: true });
    // Taking the rev locks the scope, so the note is read again after it.
    const rev = await nextRev(ctx, scopeOf(found));
    const note = await findNote(ctx, id);
    if (!mayReadNote(note, user)) throw notFound('note_gone');

    const columns = differences(note, await change(ctx, note, member));
    if (Object.keys(columns).length > 0) {
      await ctx.db
        .updateTable('notes')
        .set({ ...columns, rev })
        .where('id', '=', id)
        .execute();
      await announceNote(ctx, note, note.shared || columns.shared);
    }
    const changed = await findNote(ctx, id);
    return { ...changed, deleted: Boolean(changed.deletedAt) };
  });
}

/** `baseText` is the text that the writer started from. What others changed meanwhile is kept. */
export const editNoteText = (ctx, user, id, { id: editId, baseText, text }) =>
  changeNote(ctx, user, id, async (ctx, note, member) => {
    if (note.deletedAt) throw notFound('note_gone');
    if (note.shared) await checkMayWrite(ctx, user, member);
    let columns = {};
    await applyOnce(ctx, { id: editId, userId: user.id }, () => {
      const merged = mergeNote({ base: baseText, stored: note.text, edited: text });
      if (merged.text.length > NOTE_LIMITS.textLength) throw conflict('note_too_long', { max: NOTE_LIMITS.textLength });
      columns = {
        text: merged.text,
        conflicted: note.conflicted || merged.conflicted,
        editedByOthers: note.editedByOthers || note.ownerId !== user.id,
        updatedById: user.id,
        updatedAt: ctx.clock.now(),
      };
    });
    return columns;
  });

export const editNote = (ctx, user, id, { shared, conflicted }) =>
  changeNote(ctx, user, id, async (ctx, note, member) => {
    if (note.deletedAt) throw notFound('note_gone');
    if (shared !== undefined && !mayShareNote(note, member)) throw forbidden('note_owner_only');
    if (shared && !note.shared) {
      await checkShareable(ctx, user, member);
      await postLine(ctx, member, 'note_shared');
    }
    return { shared, wasShared: note.wasShared || shared, conflicted };
  });

export const setNoteDeleted = (ctx, user, id, isDeleted) =>
  changeNote(ctx, user, id, async (ctx, note, member) => {
    if (!mayDeleteNote(note, member)) throw forbidden('note_owner_only');
    const isOwnWithdrawal = isDeleted && note.ownerId === user.id;
    if (note.shared && !isOwnWithdrawal) await checkMayWrite(ctx, user, member);
    if (!isDeleted) checkUndoable(ctx, note);
    return { deletedAt: isDeleted ? (note.deletedAt ?? ctx.clock.now()) : null };
  });
