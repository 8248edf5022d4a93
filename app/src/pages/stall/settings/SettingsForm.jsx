import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { changedFields } from '../../../../../domain/catalogue-edits.js';
import { MARKET_LIMITS } from '../../../../../domain/limits/market.js';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useGoBack } from '../../../components/use-go-back';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { changeStall } from '../../../controllers/stall-edits';
import { parsedBy } from '../../../helpers/rules';
import { toastError } from '../../../helpers/toast';
import Cover from '../Cover';
import { readPrice, STALL_RULES, stallFieldsOf, writePrice } from '../rules';
import StallFields from '../StallFields';
import Handover from './Handover';
import Hours from './Hours';
import Payment from './Payment';

const AS_CHOSEN = ['hours', 'offersPickup', 'offersDelivery', 'deliveryRadiusKm', 'acceptsDirect'];
const AS_TYPED = ['description', 'directDetails', 'payoutAccount'];

const pick = (source, names, tidy = (value) => value) =>
  Object.fromEntries(names.map((name) => [name, tidy(source[name])]));
const readFee = (text, stall) => readPrice(text.trim() || '0', stall, { allowZero: true });

const valuesOf = (stall) => ({
  ...pick(stall, ['name', 'category', ...AS_CHOSEN, ...AS_TYPED]),
  pin: pick(stall, ['lat', 'lng', 'landmark']),
  fee: stall.deliveryFeeMinor ? writePrice(stall.deliveryFeeMinor, stall) : '',
});

const fieldsOf = (values, stall) => ({
  ...stallFieldsOf(values),
  ...pick(values, AS_CHOSEN),
  ...pick(values, AS_TYPED, (text) => text.trim()),
  ...(values.offersDelivery && { deliveryFeeMinor: readFee(values.fee, stall).minor }),
});

const SettingsForm = ({ stall }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [initialValues] = useState(() => valuesOf(stall));
  const fee = parsedBy((text, { offersDelivery }) => (offersDelivery ? readFee(text, stall) : {}));

  const form = useFormik({
    initialValues,
    validationSchema: object({ ...STALL_RULES, fee }),
    onSubmit: (values) =>
      changeStall(changedFields(fieldsOf(initialValues, stall), fieldsOf(values, stall))).then(() => {
        allowLeaving();
        goBack();
      }, toastError),
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  const change = (changes) => form.setValues((values) => ({ ...values, ...changes }));

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && <Text color="error">{t('myStall.settings.fixAbove')}</Text>}
      <Button title={t('common.save')} loading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen scroll title={t('myStall.settings.title')} footer={footer}>
      <Cover
        photoUrl={stall.photoUrl}
        category={form.values.category}
        onChange={(photoUrl) => changeStall({ photoUrl })}
      />
      <StallFields form={form} country={stall.country} onChange={change} />
      <FormField
        multiline
        form={form}
        name="description"
        label={t('myStall.settings.about')}
        maxLength={MARKET_LIMITS.aboutLength}
      />
      <Hours hours={form.values.hours} onChange={(hours) => change({ hours })} />
      <Handover form={form} stall={stall} onChange={change} />
      <Payment form={form} onChange={change} />
    </Screen>
  );
};

export default SettingsForm;
