import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NOTE_LIMITS } from '../../../../../domain/limits/tasks.js';
import { mayDeleteNote, mayShareNote } from '../../../../../domain/tasks/permissions.js';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Input from '../../../components/Input';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import SwitchRow from '../../../components/SwitchRow';
import { useGoBack } from '../../../components/use-go-back';
import { useTaskChatById } from '../../../controllers/tasks/chat';
import { editNote, sendNote, setNoteDeleted } from '../../../controllers/tasks/notes';
import { toast, toastError } from '../../../helpers/toast';
import { useOnline } from '../../../repository/connection';
import { useMe } from '../../../repository/session';
import ChooseChats from '../../chat/ChooseChats';
import { deleteWithUndo } from '../changes';
import RefusedNote from './RefusedNote';
import { useNoteText } from './use-note-text';

const PAPER = { lineHeight: 24 };

const NoteEditor = ({ id, chatId, note }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const online = useOnline();
  const myId = useMe()?.id;
  const me = useTaskChatById(chatId).data?.me ?? { id: myId };
  const { text, setText, save, isSaved } = useNoteText({ id, conversationId: chatId }, note);
  const [isSending, setSending] = useState(false);

  const statusOf = () => {
    if (!isSaved || (note.isWaiting && online)) return 'saving';
    return note.isWaiting ? 'savedHere' : 'saved';
  };

  const change = (fields) =>
    save()
      .then(() => editNote({ ...note, text }, fields))
      .catch(toastError);

  const remove = async () => {
    await save();
    goBack();
    await deleteWithUndo(setNoteDeleted, { ...note, text }, t('notes.deleted'));
  };

  const actions = (
    <>
      {note && mayDeleteNote(note, me) && (
        <IconButton icon="trash-outline" label={t('common.delete')} onPress={remove} />
      )}
      <IconButton
        icon="send-outline"
        size={22}
        label={t('notes.send')}
        disabled={!text.trim()}
        onPress={() => setSending(true)}
      />
    </>
  );

  return (
    <Screen title={t('notes.note')} subtitle={note && t(`notes.${statusOf()}`)} actions={actions}>
      <RefusedNote chatId={chatId} />
      {note?.conflicted && (
        <Notice
          tone="warning"
          className=""
          message={t('notes.conflict')}
          end={
            <Button
              small
              variant="text"
              title={t('notes.conflictSeen')}
              onPress={() => change({ conflicted: false })}
            />
          }
        />
      )}
      <Input
        multiline
        aria-label={t('notes.text')}
        placeholder={t('notes.placeholder')}
        autoFocus={!note}
        value={text}
        onChangeText={setText}
        maxLength={NOTE_LIMITS.textLength}
        textAlignVertical="top"
        style={PAPER}
        className="flex-1 p-4"
      />
      {text.length >= NOTE_LIMITS.textLength && <Notice tone="warning" className="" message={t('notes.full')} />}
      {Boolean(chatId) && (
        <View className="border-t border-hairline">
          {note && !mayShareNote(note, me) ? (
            <Notice icon="people-outline" className="" message={t('notes.shareHint')} />
          ) : (
            <SwitchRow
              icon={note?.shared ? 'people-outline' : 'lock-closed-outline'}
              title={t('notes.share')}
              subtitle={t(note?.shared ? 'notes.shareHint' : 'notes.privateHint')}
              value={Boolean(note?.shared)}
              disabled={!note}
              onChange={(shared) => change({ shared })}
            />
          )}
        </View>
      )}
      {isSending && (
        <ChooseChats
          title={t('notes.send')}
          action={t('notes.sendButton')}
          first={chatId}
          onChoose={(chatIds) => sendNote(text, chatIds).then(() => toast(t('notes.sent')), toastError)}
          onClose={() => setSending(false)}
        />
      )}
    </Screen>
  );
};

export default NoteEditor;
