import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MODERATION_LIMITS } from '../../../../domain/limits/moderation.js';
import Button from '../Button';
import Refusal from '../Refusal';
import Sheet from '../Sheet';
import Text from '../Text';
import TextField from '../TextField';

/** Confirms a moderator's action, and takes the reason for `onConfirm(reason)`. It stays open if that fails. */
const ReasonSheet = ({ title, message, action = title, destructive, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const { mutate, isPending, error } = useMutation({ mutationFn: () => onConfirm(reason.trim()), onSuccess: onClose });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button title={action} variant={destructive ? 'danger' : 'primary'} loading={isPending} onPress={mutate} />
      }
    >
      {Boolean(message) && <Text color="secondary">{message}</Text>}
      <TextField
        multiline
        label={t('moderation.reason')}
        value={reason}
        onChangeText={setReason}
        maxLength={MODERATION_LIMITS.noteLength}
      />
      <Refusal error={error} />
    </Sheet>
  );
};

export default ReasonSheet;
