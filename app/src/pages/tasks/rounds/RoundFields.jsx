import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { COUNTRY_CODES, countryPack } from '../../../../../domain/countries.js';
import { formatAmount, parsePrice, PRICE_INPUT_MAX } from '../../../../../domain/money.js';
import { mayRunRound } from '../../../../../domain/tasks/permissions.js';
import { checkRoundDate } from '../../../../../domain/tasks/rounds.js';
import { checkTitle, tidyTitle } from '../../../../../domain/tasks/tasks.js';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import SwitchRow from '../../../components/SwitchRow';
import { useGoBack } from '../../../components/use-go-back';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { addRound, editRound } from '../../../controllers/tasks/rounds';
import { parsedBy } from '../../../helpers/rules';
import { toastError } from '../../../helpers/toast';
import { currentUser } from '../../../repository/session';
import { changedValues } from '../changes';
import ScheduleFields from '../ScheduleFields';
import { useToday } from '../use-today';

/** A round keeps the currency of whoever started it. */
const countryFor = (round) =>
  [currentUser().country, ...COUNTRY_CODES].find((code) => !round || countryPack(code).currency === round.currency);

const RoundFields = ({ chat, round }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const today = useToday(chat.timeZone);
  const { language } = i18n;
  const { code: country, currency, symbol } = countryPack(countryFor(round));
  const { title = '', amountMinor, dueDate = null, repeat = null, needsConfirmation = false } = round ?? {};
  const isAmountFixed = round?.paidCount + round?.waitingCount > 0;

  const readAmount = (amount) => (amount.trim() ? parsePrice(amount, { country, language }) : { minor: null });
  const toFields = ({ amount, ...values }) => ({
    ...values,
    title: tidyTitle(values.title),
    amountMinor: readAmount(amount).minor,
  });

  const start = async (values) => {
    const roundId = await addRound(chat, { ...toFields(values), currency });
    markSaved();
    navigation.replace('Round', { id: chat.id, roundId });
  };

  const change = async (values) => {
    await editRound(round, changedValues(toFields(values), toFields(form.initialValues)));
    markSaved();
    goBack();
  };

  const form = useFormik({
    initialValues: {
      title,
      amount: amountMinor ? formatAmount(amountMinor, { currency, language }) : '',
      dueDate,
      repeat,
      needsConfirmation,
    },
    validationSchema: object({
      title: parsedBy((text) => checkTitle(text) ?? {}),
      amount: parsedBy(readAmount),
      dueDate: parsedBy((date, values) => checkRoundDate(values, today) ?? {}).nullable(),
    }),
    onSubmit: (values) => (round ? change : start)(values).catch(toastError),
  });
  const markSaved = useLeaveGuard(form.dirty);

  return (
    <Screen
      scroll
      title={t(round ? 'rounds.edit' : 'rounds.newTitle')}
      subtitle={chat.title}
      footer={
        <Button
          title={t(round ? 'common.save' : 'rounds.start')}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FormField form={form} name="title" label={t('rounds.title')} placeholder={t('rounds.titleExample')} />
      <FormField
        form={form}
        name="amount"
        label={t('rounds.amount')}
        hint={t(isAmountFixed ? 'errors.round_amount_fixed' : 'rounds.amountHint')}
        readOnly={isAmountFixed}
        inputMode="decimal"
        maxLength={PRICE_INPUT_MAX}
        end={symbol}
      />
      <ScheduleFields form={form} today={today} />
      {mayRunRound(round ?? { creatorId: chat.me.id }, chat.me) && (
        <SwitchRow
          className="-mx-4"
          title={t('rounds.confirmEach')}
          subtitle={t('rounds.confirmEachHint')}
          value={form.values.needsConfirmation}
          onChange={(value) => form.setFieldValue('needsConfirmation', value)}
        />
      )}
      <Notice message={t('rounds.onlyRecords')} />
    </Screen>
  );
};

export default RoundFields;
