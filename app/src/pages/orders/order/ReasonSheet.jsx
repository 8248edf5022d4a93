import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ORDER_LIMITS } from '../../../../../domain/limits/orders.js';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import Refusal from '../../../components/Refusal';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';

/** Asks for one of `reasons` and a note. `action` is the mutation that `onSubmit(reason, note)` starts. */
const ReasonSheet = ({ hint, reasons, labelOf, button, action, onSubmit, ...sheet }) => {
  const { t } = useTranslation();
  const [reason, setReason] = useState();
  const [note, setNote] = useState('');
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Refusal error={action.error} />
          <Button
            {...button}
            disabled={reasons.length > 0 && !reason}
            loading={action.isPending}
            onPress={() => onSubmit(reason, note.trim())}
          />
        </>
      }
    >
      {Boolean(hint) && <Text color="secondary">{hint}</Text>}
      <View role="radiogroup" className="-mx-4">
        {reasons.map((code) => (
          <ChoiceRow key={code} title={labelOf(code)} checked={code === reason} onPress={() => setReason(code)} />
        ))}
      </View>
      <TextField
        label={t('orders.moreWords')}
        value={note}
        onChangeText={setNote}
        maxLength={ORDER_LIMITS.noteLength}
      />
    </Sheet>
  );
};

export default ReasonSheet;
