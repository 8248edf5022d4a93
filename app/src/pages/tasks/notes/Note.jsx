import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNote } from '../../../controllers/tasks/notes';
import Absent from '../Absent';
import NoteEditor from './NoteEditor';

/** A `fresh` note does not exist until something is typed. An open one stays open, whatever becomes of it. */
const Note = ({ route }) => {
  const { t } = useTranslation();
  const { noteId, chatId, fresh } = route.params;
  const query = useNote(chatId, noteId);
  const isOpen = useRef(Boolean(fresh));
  isOpen.current ||= Boolean(query.item);
  if (!isOpen.current) return <Absent title={t('notes.note')} queries={[query]} code="note_gone" />;
  return <NoteEditor id={noteId} chatId={chatId} note={query.item} />;
};

export default Note;
