import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { parseProduce } from '../../../../domain/farms.js';
import { FARM_LIMITS } from '../../../../domain/limits/farms.js';
import { MARKET_LIMITS } from '../../../../domain/limits/market.js';
import Chips from '../../components/Chips';
import EditorScreen from '../../components/EditorScreen';
import Field from '../../components/Field';
import FormField from '../../components/FormField';
import LocationField from '../../components/map/LocationField';
import { useGoBack } from '../../components/use-go-back';
import { useLeaveGuard } from '../../components/use-leave-guard';
import { offerNotifications } from '../../controllers/alerts';
import { useRemoveFarm, useSaveFarm } from '../../controllers/farms';
import { parsedBy } from '../../helpers/rules';
import { useMe } from '../../repository/session';

const RULES = object({
  name: string().trim().required('farms.form.nameMissing'),
  produce: parsedBy(parseProduce),
  pin: object().nullable().required('farms.form.pinMissing'),
});

const FarmForm = ({ farm }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { country } = useMe();
  const save = useSaveFarm(farm?.id);
  const remove = useRemoveFarm(farm?.id, () => {
    markSaved();
    navigation.popTo('Farms');
  });

  const form = useFormik({
    initialValues: {
      name: farm?.name ?? '',
      produce: farm?.produce.join(', ') ?? '',
      pin: farm ? { lat: farm.lat, lng: farm.lng } : null,
      promotedProduce: farm?.promotedProduce ?? null,
    },
    validationSchema: RULES,
    onSubmit: async ({ name, pin }) => {
      const saved = await save.mutateAsync({ name, ...pin, produce, promotedProduce }).catch(() => null);
      if (!saved) return;
      markSaved();
      if (farm) goBack();
      else navigation.replace('Farm', { id: saved.id });
      offerNotifications();
    },
  });
  const markSaved = useLeaveGuard(form.dirty);
  const { produce = [] } = parseProduce(form.values.produce);
  const promotedProduce = produce.find((crop) => crop === form.values.promotedProduce) ?? null;

  return (
    <EditorScreen
      title={t(farm ? 'farms.edit' : 'farms.add')}
      form={form}
      save={save}
      removal={farm && { label: t('farms.remove'), message: t('farms.removeHint'), run: remove.mutateAsync }}
    >
      <FormField
        form={form}
        name="name"
        label={t('farms.form.name')}
        autoCapitalize="words"
        maxLength={FARM_LIMITS.nameLength}
      />
      <FormField
        form={form}
        name="produce"
        multiline
        label={t('farms.form.produce')}
        placeholder={t('farms.form.produceExample')}
        hint={t('farms.form.produceHint')}
        maxLength={FARM_LIMITS.producePerFarm * (FARM_LIMITS.produceLength + 2)}
      />
      <LocationField
        country={country}
        value={form.values.pin}
        hint={t('nearMe.private')}
        error={form.submitCount > 0 && form.errors.pin && t(form.errors.pin)}
        onChange={(pin) => form.setFieldValue('pin', pin)}
      />
      {produce.length > 0 && (
        <Field label={t('farms.form.promote')} hint={t('promotion.hint', { days: MARKET_LIMITS.promotionDays })}>
          <Chips
            wrap
            options={[null, ...produce].map((crop) => ({ value: crop, label: crop ?? t('farms.form.promoteNothing') }))}
            value={promotedProduce}
            onChange={(crop) => form.setFieldValue('promotedProduce', crop)}
          />
        </Field>
      )}
    </EditorScreen>
  );
};

export default FarmForm;
