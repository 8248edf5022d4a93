import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODERATION_LIMITS } from '../../../domain/limits/moderation.js';
import { REPORT_REASONS } from '../../../domain/moderation.js';
import { useReport } from '../controllers/reports';
import { errorText } from '../helpers/i18n';
import { toast } from '../helpers/toast';
import Button from './Button';
import ChoiceRow from './ChoiceRow';
import Sheet from './Sheet';
import Text from './Text';
import TextField from './TextField';

/** Reports anything to the moderators. Render it only while it is open. */
const ReportSheet = ({ targetType, targetId, hint, onClose }) => {
  const { t } = useTranslation();
  const report = useReport();
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');

  const onSuccess = () => {
    onClose();
    toast(t('report.sent'));
  };
  const send = () => report.mutate({ targetType, targetId, reason, note: note.trim() || undefined }, { onSuccess });

  return (
    <Sheet
      title={t('report.title')}
      onClose={onClose}
      footer={<Button title={t('report.send')} disabled={!reason} loading={report.isPending} onPress={send} />}
    >
      {Boolean(hint) && <Text color="secondary">{hint}</Text>}
      <View role="radiogroup" className="-mx-4">
        {REPORT_REASONS.map((code) => (
          <ChoiceRow
            key={code}
            title={t(`report.reasons.${code}`)}
            checked={code === reason}
            onPress={() => setReason(code)}
          />
        ))}
      </View>
      <TextField
        label={t('report.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MODERATION_LIMITS.noteLength}
        error={report.error && errorText(report.error)}
      />
    </Sheet>
  );
};

export default ReportSheet;
