import { useEffect, useRef, useState } from 'react';
import { mentionOf } from '../../../../../../domain/chat/rich-text.js';
import { dropLastCharacter } from '../../../../../../domain/expressions.js';
import { useLatest } from '../../../../components/use-latest';
import { editMessage, noteTyping, sendMessage, stopTyping } from '../../../../controllers/chat/actions';
import { saveDraft, useDraft } from '../../../../controllers/chat/hooks';
import { toastError } from '../../../../helpers/toast';

const DRAFT_MS = 400;
const BLANK = { text: '', replyToId: undefined, mentions: [] };

/** What is being written in a chat: a draft that outlives the screen or, laid over it, an edit of a sent message. */
export const useWriting = (chatId, messages) => {
  const saved = useDraft(chatId);
  const [draft, setDraft] = useState({ ...BLANK, ...saved });
  const [edit, setEdit] = useState(null);
  const [selection, setSelection] = useState(null);
  const kept = useRef(draft);

  const { text, mentions } = edit ?? draft;
  const cursor = Math.min(selection?.start ?? text.length, text.length);
  const replyTo = draft.replyToId && messages.find(({ id }) => id === draft.replyToId);
  const change = (fields) => (edit ? setEdit : setDraft)((now) => ({ ...now, ...fields }));

  const keep = useLatest(() => {
    if (kept.current === draft) return;
    kept.current = draft;
    saveDraft(chatId, draft);
  });
  useEffect(() => {
    const timer = setTimeout(keep, draft.text ? DRAFT_MS : 0);
    return () => clearTimeout(timer);
  }, [draft, keep]);
  useEffect(
    () => () => {
      keep();
      stopTyping(chatId);
    },
    [chatId, keep],
  );

  const type = (typed) => {
    change({ text: typed });
    if (!edit) (typed ? noteTyping : stopTyping)(chatId);
  };
  const replaceToCursor = (before) => {
    type(before + text.slice(Math.max(cursor, selection?.end ?? 0)));
    setSelection({ start: before.length, end: before.length });
  };
  const mentionedIn = (body) => mentions.filter(({ name }) => body.includes(mentionOf(name))).map(({ id }) => id);

  /** Sends anything as the answer to what is being replied to. `takesText` empties the input, and a failure refills it. */
  const send = async (content, { takesText } = {}) => {
    setDraft(takesText ? BLANK : { ...draft, replyToId: undefined });
    try {
      await sendMessage(chatId, { replyTo, mentionIds: mentionedIn(content.body ?? ''), ...content });
    } catch (error) {
      setDraft((now) => ({ ...draft, text: takesText ? [draft.text, now.text].filter(Boolean).join(' ') : now.text }));
      toastError(error);
    }
  };

  const finishEdit = () => {
    const body = text.trim();
    const mentionIds = [...new Set([...(edit.message.mentionIds ?? []), ...mentionedIn(body)])];
    editMessage(edit.message, { body, mentionIds }).then(() => setEdit(null), toastError);
  };

  return {
    text,
    cursor,
    replyTo,
    edited: edit?.message,
    type,
    send,
    finishEdit,
    setSelection,
    insert: (words) => replaceToCursor(text.slice(0, cursor) + words),
    backspace: () => replaceToCursor(dropLastCharacter(text.slice(0, cursor))),
    mention: ({ id, name, start }) => {
      change({ mentions: [...mentions.filter((other) => other.id !== id), { id, name }] });
      replaceToCursor(`${text.slice(0, start)}${mentionOf(name)} `);
    },
    reply: (message) => {
      setEdit(null);
      setDraft({ ...draft, replyToId: message?.id });
    },
    edit: (message) => {
      setSelection(null);
      setEdit(message && { message, text: message.body, mentions: [] });
    },
  };
};
