import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ORDER_LIMITS } from '../../../../../domain/limits/orders.js';
import Field from '../../../components/Field';
import FormField from '../../../components/FormField';
import IconButton from '../../../components/IconButton';
import Picture from '../../../components/Picture';
import Stepper from '../../../components/Stepper';
import Text from '../../../components/Text';
import { priceLabel } from '../../../helpers/product-label';

const OfferLine = ({ form, item, index, stall: { currency }, symbol, onRemove }) => {
  const { t } = useTranslation();
  const { title, listPriceMinor, qty } = item;
  return (
    <View className="gap-3 border-b border-hairline pb-4">
      <View className="flex-row items-center gap-3">
        <Picture url={item.pictureUrl} thumb icon="basket-outline" className="h-12 w-12 rounded-field" />
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          <Text color="secondary">
            {t('offers.listed', { price: priceLabel({ ...item, priceMinor: listPriceMinor, currency }) })}
          </Text>
        </View>
        <IconButton
          icon="trash-outline"
          size={20}
          color="secondary"
          label={t('cart.remove', { title })}
          className="-me-3"
          onPress={onRemove}
        />
      </View>
      <View className="flex-row gap-4">
        <Field label={t('offers.quantity')}>
          <View className="h-[50px] justify-center">
            <Stepper
              label={title}
              value={qty}
              max={ORDER_LIMITS.maxQty}
              onChange={(value) => form.setFieldValue(`lines.${index}.qty`, value)}
            />
          </View>
        </Field>
        <FormField
          form={form}
          name={`lines.${index}.price`}
          label={t('offers.priceEach')}
          aria-label={t('offers.priceOf', { title })}
          start={symbol}
          inputMode="decimal"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
    </View>
  );
};

export default OfferLine;
