import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { number, object, string } from 'yup';
import { RATING_LIMITS } from '../../../../domain/limits/ratings.js';
import { useRate } from '../../controllers/ratings';
import { toast } from '../../helpers/toast';
import Button from '../Button';
import FormField from '../FormField';
import Refusal from '../Refusal';
import Sheet from '../Sheet';
import Stars from '../Stars';
import Text from '../Text';

const RULES = object({
  stars: number().min(RATING_LIMITS.minStars, 'ratings.starsNeeded'),
  comment: string().max(RATING_LIMITS.commentLength),
});

/** Rates a completed order or booking. `products` are `{productId, title}`. What was entered outlasts closing it. */
const RateSheet = ({ visible, onClose, sourceId, name, products = [] }) => {
  const { t } = useTranslation();
  const rate = useRate();
  const form = useFormik({
    initialValues: { stars: 0, comment: '', products: {} },
    validationSchema: RULES,
    onSubmit: async ({ products: starsOf, ...rating }) => {
      const rated = Object.entries(starsOf).map(([productId, stars]) => ({ productId, stars }));
      if (!(await rate.mutateAsync({ ...rating, sourceId, products: rated }).catch(() => null))) return;
      onClose();
      toast(t('ratings.thanks'));
    },
  });
  const starsError = form.submitCount > 0 && form.errors.stars;

  return (
    <Sheet
      visible={visible}
      title={t('ratings.title', { name })}
      onClose={onClose}
      footer={
        <>
          <Refusal error={rate.error} />
          <Button title={t('ratings.send')} loading={rate.isPending} onPress={form.submitForm} />
        </>
      }
    >
      <View className="items-center">
        <Stars value={form.values.stars} onChange={(stars) => form.setFieldValue('stars', stars)} />
        <Text bold aria-live="polite" color={starsError ? 'error' : 'secondary'}>
          {t(starsError || `ratings.words.${form.values.stars}`)}
        </Text>
      </View>
      <FormField
        form={form}
        name="comment"
        multiline
        label={t('ratings.comment')}
        hint={t('ratings.commentHint')}
        maxLength={RATING_LIMITS.commentLength}
      />
      {products.length > 0 && (
        <View>
          <Text bold color="heading">
            {t('ratings.products')}
          </Text>
          {products.map(({ productId, title }) => (
            <View key={productId} role="group" aria-label={title} className="flex-row items-center gap-2">
              <Text className="flex-1" numberOfLines={2}>
                {title}
              </Text>
              <Stars
                size={22}
                value={form.values.products[productId] ?? 0}
                onChange={(stars) => form.setFieldValue('products', { ...form.values.products, [productId]: stars })}
              />
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
};

export default RateSheet;
