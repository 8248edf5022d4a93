import { useEffect, useRef, useState } from 'react';
import { useLatest } from '../../../components/use-latest';
import { addNote, noteList, saveNoteText } from '../../../controllers/tasks/notes';
import { useRefusedWrites } from '../../../controllers/tasks/synced-list';
import { useConnection } from '../../../repository/connection';

const PAUSE_MS = 1000;

/**
 * The text in the editor, saved at each pause in typing and on leaving. `place` is `{id, conversationId}`, and `note` is
 * absent until the first save. What others write comes in only while nothing typed here is unsaved or refused.
 */
export const useNoteText = (place, note) => {
  const [text, setText] = useState(note?.text ?? '');
  const saved = useRef(note?.text);
  const isInFront = useConnection(({ foreground }) => foreground);
  const isRefused = useRefusedWrites([noteList(place.conversationId)]).some(({ lane }) => lane.endsWith(place.id));

  const save = useLatest(async () => {
    const base = saved.current;
    if (text === (base ?? '')) return;
    saved.current = text;
    // The storage shows its own failure. The text stays here, and the next pause tries again.
    await (base === undefined ? addNote(place, text) : saveNoteText(place, base, text)).catch(() => {
      saved.current = base;
    });
  });

  useEffect(() => {
    const timer = setTimeout(save, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [save, text]);

  useEffect(() => () => void save(), [save, isInFront]);

  const takeIn = useLatest(() => {
    if (!note || note.isWaiting || isRefused || text !== (saved.current ?? '')) return;
    saved.current = note.text;
    setText(note.text);
  });
  useEffect(takeIn, [takeIn, note, isRefused]);

  return { text, setText, save, isSaved: text === note?.text };
};
