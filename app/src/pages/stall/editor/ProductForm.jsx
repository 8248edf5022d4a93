import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { changedFields } from '../../../../../domain/catalogue-edits.js';
import { MARKET_LIMITS } from '../../../../../domain/limits/market.js';
import { parseStock, PRODUCT_DEFAULTS } from '../../../../../domain/products.js';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SwitchRow from '../../../components/SwitchRow';
import { useGoBack } from '../../../components/use-go-back';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { addProduct, changeProduct } from '../../../controllers/stall-edits';
import { newId } from '../../../helpers/ids';
import { parsedBy } from '../../../helpers/rules';
import { toast, toastError } from '../../../helpers/toast';
import ProductFields from '../ProductFields';
import { productFieldsOf, productRules, productValuesOf } from '../rules';
import StockField from '../StockField';
import Photos from './Photos';
import Promotion from './Promotion';

const valuesOf = (product, stall) => ({
  ...productValuesOf(product, stall),
  packSize: product.packSize ?? '',
  description: product.description,
  stock: String(product.stock ?? ''),
  photoUrls: product.photoUrls,
  isArtwork: product.isArtwork,
});

const fieldsOf = (values, stall) => ({
  ...productFieldsOf(values, stall),
  packSize: values.packSize.trim() || null,
  description: values.description.trim(),
  stock: parseStock(values.stock).stock,
  photoUrls: values.photoUrls,
  isArtwork: values.isArtwork,
});

const blankProduct = ({ category }) => ({
  ...PRODUCT_DEFAULTS,
  ...(category === 'artist' && { isArtwork: true, stock: 1 }),
});

const ProductForm = ({ stall, products, product }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [id] = useState(() => product?.id ?? newId());
  const [isNew] = useState(!product);
  // Changes are measured from what she was shown, so that a sale made meanwhile is not undone by an untouched field.
  const [initialValues] = useState(() => valuesOf(product ?? blankProduct(stall), stall));

  const form = useFormik({
    initialValues,
    validationSchema: object({ ...productRules(stall), stock: parsedBy(parseStock) }),
    onSubmit: (values) => {
      const fields = fieldsOf(values, stall);
      const saving = isNew
        ? addProduct(id, fields)
        : changeProduct(id, changedFields(fieldsOf(initialValues, stall), fields));
      return saving.then(leave, toastError);
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  const leave = () => {
    allowLeaving();
    goBack();
  };

  const setArchived = (isArchived) => changeProduct(id, { isArchived });
  const archive = () =>
    setArchived(true).then(() => {
      const action = { label: t('common.undo'), onPress: () => setArchived(false).catch(toastError) };
      toast(t('myStall.product.archived', { title: product.title }), { action });
      leave();
    }, toastError);

  return (
    <Screen
      scroll
      title={t(isNew ? 'myStall.product.add' : 'myStall.product.edit')}
      footer={<Button title={t('common.save')} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Photos urls={form.values.photoUrls} onChange={(urls) => form.setFieldValue('photoUrls', urls)} />
      <ProductFields form={form} stall={stall} />
      <View className="flex-row gap-3">
        <FormField
          form={form}
          name="packSize"
          label={t('myStall.product.packSize')}
          hint={t('myStall.product.packSizeHint')}
          autoCapitalize="none"
          maxLength={MARKET_LIMITS.packSizeLength}
          className="flex-1"
        />
        <StockField form={form} className="flex-1" />
      </View>
      <FormField
        multiline
        form={form}
        name="description"
        label={t('myStall.product.description')}
        maxLength={MARKET_LIMITS.descriptionLength}
      />
      <View className="-mx-4">
        {stall.category === 'artist' && (
          <SwitchRow
            icon="color-palette-outline"
            title={t('myStall.product.artwork')}
            value={form.values.isArtwork}
            onChange={(isArtwork) => form.setFieldValue('isArtwork', isArtwork)}
          />
        )}
        {!isNew && product && (
          <>
            <Promotion product={product} products={products} />
            <Row
              destructive
              icon="archive-outline"
              title={t('myStall.product.archive')}
              subtitle={t('myStall.product.archiveHint')}
              end={null}
              onPress={archive}
            />
          </>
        )}
      </View>
    </Screen>
  );
};

export default ProductForm;
