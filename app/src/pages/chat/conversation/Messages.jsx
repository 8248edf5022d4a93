import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useLatest } from '../../../components/use-latest';
import { markRead, retryAll } from '../../../controllers/chat/actions';
import { useMessages } from '../../../controllers/chat/message-hooks';
import { stopVoice } from '../../../helpers/voice-player';
import { useConnection } from '../../../repository/connection';
import Foot from './composer/Foot';
import { openMessageMenu } from './message-menu';
import ChatPhotos from './sheets/ChatPhotos';
import Timeline from './Timeline';

/** The Messages tab. `timeline` is a ref to the list, for jumping about in it. */
const Messages = ({ chat, covered, timeline, openSheet }) => {
  const { t } = useTranslation();
  const log = useMessages(chat.id);
  const composer = useRef();
  const [atLatest, setAtLatest] = useState(true);
  const [hasAnswered, setHasAnswered] = useState(false);
  const foreground = useConnection((connection) => connection.foreground);
  const inView = useIsFocused() && !covered;
  const isReading = inView && foreground && atLatest;
  const [latest] = log.messages;

  useEffect(() => {
    if (isReading && latest) markRead(chat.id);
  }, [chat.id, chat.unread, isReading, latest]);

  useEffect(() => {
    if (!inView) return undefined;
    return () => {
      stopVoice();
      Keyboard.dismiss();
    };
  }, [inView]);

  const showSent = () => {
    setHasAnswered(true);
    timeline.current.showLatest();
  };
  const showMenu = useLatest((message) => openMessageMenu(message, { chat, composer: composer.current, openSheet }));
  const showPhoto = useLatest((message) => openSheet(ChatPhotos, { chat, messages: log.messages, first: message }));
  const actions = useMemo(
    () => ({
      showMenu,
      showPhoto,
      openSheet,
      reply: (message) => composer.current?.reply(message),
      jumpTo: (message) => timeline.current.jumpTo(message),
    }),
    [showMenu, showPhoto, openSheet, timeline],
  );

  return (
    <>
      <Timeline
        ref={timeline}
        chat={chat}
        log={log}
        unreadId={hasAnswered ? null : log.firstUnreadId}
        actions={actions}
        onAtLatest={setAtLatest}
      />
      {log.failedCount > 1 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          className=""
          message={t('chat.notSentCount', { count: log.failedCount })}
          end={<Button small variant="text" title={t('chat.retryAll')} onPress={() => retryAll(chat.id)} />}
        />
      )}
      <Foot ref={composer} chat={chat} messages={log.messages} openSheet={openSheet} onSend={showSent} />
    </>
  );
};

export default Messages;
