import { useNavigation, useRoute } from '@react-navigation/native';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { CHAT_LIMITS } from '../../../../../../domain/limits/chat.js';
import { getPhotos } from '../../../../components/choose-photos';
import { openMenu } from '../../../../components/dialogs';
import IconButton from '../../../../components/IconButton';
import Input from '../../../../components/Input';
import Picker from '../../../../components/picker/Picker';
import Text from '../../../../components/Text';
import { useAndroidBack } from '../../../../components/use-android-back';
import { useLatest } from '../../../../components/use-latest';
import { messageText } from '../../../../controllers/chat/wording';
import { fitToText, KEEPS_FOCUS, sendsOnEnter } from '../../../../helpers/desktop';
import { useMe } from '../../../../repository/session';
import { authorOf } from '../author';
import Excerpt from '../Excerpt';
import { ATTACHMENTS, OPENING_CARDS } from '../extensions';
import Attached from './Attached';
import EmojiPreview from './EmojiPreview';
import Mentions from './Mentions';
import PhotoPreview from './PhotoPreview';
import Recorder from './Recorder';
import { useWriting } from './use-writing';

const PHOTOS_AT_ONCE = 10;

const Composer = ({ ref, chat, messages, openSheet, onSend }) => {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useNavigation();
  const { card: cardType, cardId } = useRoute().params;
  const writing = useWriting(chat.id, messages);
  const { text, edited, replyTo } = writing;
  const input = useRef();
  const [picking, setPicking] = useState(false);
  const [recording, setRecording] = useState(false);

  const card = !edited && cardId && OPENING_CARDS[cardType];
  const body = text.trim();
  const excess = body.length - CHAT_LIMITS.textLength;
  const canSend = excess <= 0 && Boolean(body || card || (edited && edited.kind !== 'text'));

  const focusing = (act) => (message) => {
    act(message);
    input.current?.focus();
  };
  useImperativeHandle(ref, () => ({ reply: focusing(writing.reply), edit: focusing(writing.edit) }));
  useLayoutEffect(() => void (input.current && fitToText(input.current)), [text, recording]);
  useAndroidBack(picking, () => setPicking(false));

  const send = useLatest((content, options) => {
    onSend();
    return writing.send(content, options);
  });
  const insertText = useLatest(writing.insert);
  const dropCard = () => navigation.setParams({ card: undefined, cardId: undefined });

  const submit = () => {
    if (!canSend) return;
    if (edited) return writing.finishEdit();
    send(
      { body, ...(card && { kind: 'card', card: { type: cardType, data: card.dataOf(cardId) } }) },
      { takesText: true },
    );
    if (card) dropCard();
  };

  const sendPhotos = async (photos, caption) => {
    for (const [index, { uri, width, height }] of photos.entries()) {
      const words = index === 0 ? { body: caption } : { replyTo: undefined };
      await send({ kind: 'image', uri, media: { width, height }, ...words }, { takesText: index === 0 });
    }
  };
  const addPhotos = async (options) => {
    const photos = await getPhotos(options);
    if (photos.length > 0) openSheet(PhotoPreview, { photos, caption: body, onSend: sendPhotos });
  };
  const attach = () =>
    openMenu({
      items: [
        { icon: 'images-outline', label: t('common.choosePhoto'), onPress: () => addPhotos({ limit: PHOTOS_AT_ONCE }) },
        { icon: 'camera-outline', label: t('common.takePhoto'), onPress: () => addPhotos({ camera: true }) },
        ...ATTACHMENTS.filter(({ show }) => show?.(chat) ?? true).map(({ icon, label, Sheet, open }) => ({
          icon,
          label: t(label),
          onPress: () => (open ? open(chat) : openSheet(Sheet, { chat, insertText })),
        })),
      ],
    });

  const togglePicker = () => {
    if (picking) input.current.focus();
    else Keyboard.dismiss();
    setPicking(!picking);
  };
  const record = () => {
    setPicking(false);
    setRecording(true);
  };

  return (
    <View className="border-t border-hairline">
      {!chat.peer && (
        <Mentions chatId={chat.id} text={text} cursor={writing.cursor} onChoose={focusing(writing.mention)} />
      )}
      {card && (
        <Attached onRemove={dropCard}>
          <card.Preview id={cardId} />
        </Attached>
      )}
      {(edited || replyTo) && (
        <Attached onRemove={() => (edited ? writing.edit : writing.reply)(null)}>
          <Excerpt
            title={edited ? t('chat.editing') : authorOf(replyTo, chat.peer?.name)}
            text={messageText(edited || replyTo)}
          />
        </Attached>
      )}
      <EmojiPreview text={text} />
      {excess > 0 && (
        <Text role="alert" color="error" className="px-4 pt-2">
          {t('chat.tooLong', { count: excess })}
        </Text>
      )}
      {recording ? (
        <Recorder
          onClose={() => setRecording(false)}
          onDone={({ uri, durationMs }) => send({ kind: 'voice', uri, media: { durationMs } })}
        />
      ) : (
        <View className="flex-row items-end gap-1.5 p-2">
          <View className="flex-1 flex-row items-end rounded-3xl bg-quiet">
            <IconButton
              icon={picking ? 'keypad-outline' : 'happy-outline'}
              color="secondary"
              label={t(picking ? 'chat.keyboard' : 'chat.picker')}
              onPress={togglePicker}
            />
            <Input
              ref={input}
              multiline
              aria-label={t('chat.message')}
              placeholder={t('chat.message')}
              value={text}
              onChangeText={writing.type}
              onSelectionChange={({ nativeEvent }) => writing.setSelection(nativeEvent.selection)}
              onKeyPress={sendsOnEnter(submit)}
              onFocus={() => setPicking(false)}
              className="max-h-32 min-h-11 flex-1 px-0 py-3 leading-5"
            />
            {!edited && <IconButton icon="attach" color="secondary" label={t('chat.attach')} onPress={attach} />}
            {!edited && !text && (
              <IconButton
                icon="camera-outline"
                color="secondary"
                label={t('chat.camera')}
                onPress={() => addPhotos({ camera: true })}
              />
            )}
          </View>
          {body || card || edited ? (
            <IconButton
              variant="primary"
              size={20}
              icon={edited ? 'checkmark' : 'send'}
              label={t(edited ? 'common.save' : 'chat.send')}
              disabled={!canSend}
              onPress={submit}
              {...KEEPS_FOCUS}
            />
          ) : (
            <IconButton variant="primary" size={22} icon="mic" label={t('chat.record')} onPress={record} />
          )}
        </View>
      )}
      {picking && (
        <Picker country={me?.country} onEmoji={writing.insert} onBackspace={writing.backspace} onSend={send} />
      )}
    </View>
  );
};

export default Composer;
