import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { copyText } from '../../../helpers/clipboard';
import { formatMoney } from '../../../helpers/format';

/** How to pay the seller. The server gives her details only once she has accepted. */
const DirectPayment = ({ order: { directDetails, paidAt, totalMinor, currency } }) => {
  const { t } = useTranslation();
  if (directDetails === null || paidAt) return null;
  return (
    <View className="gap-1 rounded-card border border-field-border p-4">
      <Text variant="title" bold>
        {t('orders.direct.title', { total: formatMoney(totalMinor, currency) })}
      </Text>
      <Text color="secondary">{t(directDetails ? 'orders.direct.mobile' : 'orders.direct.cash')}</Text>
      {Boolean(directDetails) && (
        <View className="mt-1 flex-row items-center rounded-field bg-quiet ps-3">
          <Text variant="title" bold selectable className="flex-1 py-2">
            {directDetails}
          </Text>
          <IconButton icon="copy-outline" size={20} label={t('common.copy')} onPress={() => copyText(directDetails)} />
        </View>
      )}
    </View>
  );
};

export default DirectPayment;
