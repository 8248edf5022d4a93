import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countryPack } from '../../../../domain/countries.js';
import { MARKET_LIMITS } from '../../../../domain/limits/market.js';
import { unitLabel } from '../../../../domain/product-words.js';
import Chips from '../../components/Chips';
import FormField from '../../components/FormField';
import PriceField from './PriceField';

/** Name, price and unit: all that a product needs. The unit is free text, with the country's usual ones a tap away. */
const ProductFields = ({ form, stall }) => {
  const { t } = useTranslation();
  const units = countryPack(stall.country).units.map((unit) => unitLabel(unit, t));
  return (
    <>
      <FormField form={form} name="title" label={t('myStall.product.title')} maxLength={MARKET_LIMITS.titleLength} />
      <View className="gap-1">
        <View className="flex-row gap-3">
          <PriceField form={form} name="price" stall={stall} label={t('myStall.product.price')} className="flex-1" />
          <FormField
            form={form}
            name="unit"
            label={t('myStall.product.unit')}
            autoCapitalize="none"
            maxLength={MARKET_LIMITS.unitLength}
            className="flex-1"
          />
        </View>
        <View className="-mx-4">
          <Chips
            options={units.map((unit) => ({ value: unit, label: unit }))}
            value={form.values.unit}
            onChange={(unit) => form.setFieldValue('unit', unit === form.values.unit ? '' : unit)}
          />
        </View>
      </View>
    </>
  );
};

export default ProductFields;
