import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { MARKET_LIMITS } from '../../../../../domain/limits/market.js';
import { SERVICE_LIMITS } from '../../../../../domain/limits/services.js';
import { isPromoted } from '../../../../../domain/products.js';
import Chips from '../../../components/Chips';
import EditorScreen from '../../../components/EditorScreen';
import Field from '../../../components/Field';
import FormField from '../../../components/FormField';
import LocationField from '../../../components/map/LocationField';
import SwitchRow from '../../../components/SwitchRow';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { offerNotifications } from '../../../controllers/alerts';
import { useRemoveService, useSaveService } from '../../../controllers/services';
import { parsedBy } from '../../../helpers/rules';
import { useMe } from '../../../repository/session';
import PriceField from '../../stall/PriceField';
import { readPrice, writePrice } from '../../stall/rules';
import { categoryOptions } from '../facts';

const readOptionalPrice = (text, market) => (text.trim() ? readPrice(text, market) : { minor: null });

const rulesFor = (market) =>
  object({
    title: string().trim().required('services.form.titleMissing'),
    category: string().required('services.form.categoryMissing'),
    price: parsedBy((text) => readOptionalPrice(text, market)),
    pin: object().nullable().required('services.form.pinMissing'),
  });

const valuesOf = (service) => ({
  title: service?.title ?? '',
  category: service?.category ?? '',
  description: service?.description ?? '',
  price: service?.priceFromMinor ? writePrice(service.priceFromMinor, service) : '',
  pin: service ? { lat: service.lat, lng: service.lng } : null,
  promoted: isPromoted(service ?? {}, new Date()),
});

const ServiceForm = ({ service }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const market = service ?? me;
  const save = useSaveService(service?.id);
  const remove = useRemoveService(service?.id, () => leave());

  const form = useFormik({
    initialValues: valuesOf(service),
    validationSchema: rulesFor(market),
    onSubmit: async ({ price, pin, ...fields }) => {
      const priceFromMinor = readOptionalPrice(price, market).minor;
      if (!(await save.mutateAsync({ ...fields, ...pin, priceFromMinor }).catch(() => null))) return;
      leave();
      offerNotifications();
    },
  });
  const markSaved = useLeaveGuard(form.dirty);
  const leave = () => {
    markSaved();
    navigation.popTo('ProviderConsole');
  };
  const errorOf = (name) => form.submitCount > 0 && form.errors[name] && t(form.errors[name]);

  return (
    <EditorScreen
      title={t(service ? 'services.edit' : 'services.add')}
      form={form}
      save={save}
      removal={service && { label: t('services.remove'), message: t('services.removeHint'), run: remove.mutateAsync }}
    >
      <FormField
        form={form}
        name="title"
        label={t('services.form.title')}
        placeholder={t('services.form.titleExample')}
        maxLength={SERVICE_LIMITS.titleLength}
      />
      <Field label={t('services.form.category')} error={errorOf('category')}>
        <Chips
          wrap
          options={categoryOptions()}
          value={form.values.category}
          onChange={(value) => form.setFieldValue('category', value)}
        />
      </Field>
      <LocationField
        country={market.country}
        value={form.values.pin}
        hint={t('nearMe.private')}
        error={errorOf('pin')}
        onChange={(pin) => form.setFieldValue('pin', pin)}
      />
      <PriceField form={form} name="price" stall={market} label={t('services.form.price')} />
      <FormField
        form={form}
        name="description"
        multiline
        label={t('services.form.description')}
        maxLength={SERVICE_LIMITS.descriptionLength}
      />
      <SwitchRow
        icon="megaphone-outline"
        title={t('services.form.promote')}
        subtitle={t('promotion.hint', { days: MARKET_LIMITS.promotionDays })}
        className="-mx-4"
        value={form.values.promoted}
        onChange={(promoted) => form.setFieldValue('promoted', promoted)}
      />
    </EditorScreen>
  );
};

export default ServiceForm;
