import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { charactersLeft } from '../../../../domain/feed.js';
import { changeDraft, clearDraft, useDraft } from '../../controllers/drafts';
import { useReply } from '../../controllers/posting';
import { toast } from '../../helpers/toast';
import IconButton from '../IconButton';
import Input from '../Input';
import Spinner from '../Spinner';
import CharactersLeft from './CharactersLeft';
import PostingRefusal from './PostingRefusal';

const COUNT_THE_LAST = 40;

/** Replies to the post or thread at `path`. `isShort` holds it to the length of a feed post. */
const ReplyBar = ({ module, path, maxLength, isShort }) => {
  const { t } = useTranslation();
  const { text } = useDraft(path, { text: '' });
  const reply = useReply(module, path);
  const left = isShort ? charactersLeft(text) : Infinity;

  const sent = () => {
    clearDraft(path);
    toast(t('posting.replied'));
  };
  // The refusal is drawn from `reply.error`. A promise, because the draft must go even if the screen has.
  const send = () => reply.mutateAsync(text).then(sent, () => {});

  return (
    <>
      <PostingRefusal error={reply.error} />
      {left <= COUNT_THE_LAST && <CharactersLeft text={text} />}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          rows={text.length > COUNT_THE_LAST ? 3 : 1}
          aria-label={t('posting.writeReply')}
          placeholder={t('posting.writeReply')}
          value={text}
          maxLength={maxLength}
          readOnly={reply.isPending}
          onChangeText={(typed) => changeDraft(path, { text: typed })}
          className="max-h-28 min-h-11 flex-1 rounded-sheet bg-quiet px-4 py-3"
        />
        {reply.isPending ? (
          <Spinner className="h-11 w-11" />
        ) : (
          <IconButton
            icon="send"
            size={20}
            variant="primary"
            label={t('posting.sendReply')}
            disabled={!text.trim() || left < 0}
            onPress={send}
          />
        )}
      </View>
    </>
  );
};

export default ReplyBar;
