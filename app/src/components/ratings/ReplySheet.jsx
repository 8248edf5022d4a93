import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RATING_LIMITS } from '../../../../domain/limits/ratings.js';
import { useReplyToRating } from '../../controllers/ratings';
import { errorText } from '../../helpers/i18n';
import Button from '../Button';
import Sheet from '../Sheet';
import TextField from '../TextField';

const ReplySheet = ({ visible, review, name, onClose }) => {
  const { t } = useTranslation();
  const reply = useReplyToRating(review.id);
  const [text, setText] = useState('');
  const send = () => reply.mutate(text, { onSuccess: onClose });
  return (
    <Sheet
      visible={visible}
      title={t('ratings.replyTo', { name })}
      onClose={onClose}
      footer={
        <Button title={t('ratings.sendReply')} disabled={!text.trim()} loading={reply.isPending} onPress={send} />
      }
    >
      <TextField
        multiline
        autoFocus
        label={t('ratings.yourReply')}
        hint={t('ratings.replyHint')}
        error={reply.error && errorText(reply.error)}
        maxLength={RATING_LIMITS.replyLength}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
};

export default ReplySheet;
