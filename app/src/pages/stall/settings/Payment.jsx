import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MARKET_LIMITS } from '../../../../../domain/limits/market.js';
import FormField from '../../../components/FormField';
import SwitchRow from '../../../components/SwitchRow';

const Payment = ({ form, onChange }) => {
  const { t } = useTranslation();
  const field = (name) => (
    <FormField
      form={form}
      name={name}
      label={t(`myStall.settings.${name}`)}
      hint={t(`myStall.settings.${name}Hint`)}
      autoCorrect={false}
      maxLength={MARKET_LIMITS.paymentDetailsLength}
    />
  );
  return (
    <View className="gap-4 border-t border-hairline pt-2">
      <SwitchRow
        icon="cash-outline"
        title={t('myStall.settings.direct')}
        subtitle={t('myStall.settings.directHint')}
        value={form.values.acceptsDirect}
        onChange={(acceptsDirect) => onChange({ acceptsDirect })}
        className="-mx-4"
      />
      {form.values.acceptsDirect && field('directDetails')}
      {field('payoutAccount')}
    </View>
  );
};

export default Payment;
