import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Resource from '../../../components/Resource';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import Text from '../../../components/Text';
import TextTabs from '../../../components/TextTabs';
import { useOrderSummary } from '../../../controllers/orders';
import { formatMoney } from '../../../helpers/format';
import Thumb from '../Thumb';

const METHODS = [
  { field: 'directMinor', icon: 'cash-outline', label: 'myStall.summary.direct' },
  { field: 'gatewayMinor', icon: 'phone-portrait-outline', label: 'myStall.summary.gateway' },
];

const Trade = ({ products }) => {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('today');
  const summary = useOrderSummary();
  const tabs = [
    { value: 'today', label: t('common.today') },
    { value: 'week', label: t('myStall.summary.week') },
  ];

  return (
    <Resource query={summary}>
      {({ currency, bestSellers, [period]: totals }) => {
        const amount = (minor) => (
          <Text variant="title" bold>
            {formatMoney(minor, currency)}
          </Text>
        );
        return (
          <>
            <TextTabs tabs={tabs} value={period} onChange={setPeriod} />
            <View className="m-4 mb-2 items-center gap-1 rounded-card bg-tint px-4 py-5">
              <Text color="onTint">{t('myStall.summary.takings')}</Text>
              <Text variant="heading" color="primary">
                {formatMoney(totals.takingsMinor, currency)}
              </Text>
              <Text bold color="onTint">
                {t('myStall.summary.orders', { count: totals.orders })}
              </Text>
            </View>
            {METHODS.map(({ field, icon, label }) => (
              <Row key={field} icon={icon} title={t(label)} end={amount(totals[field])} />
            ))}
            <SectionTitle title={t('myStall.summary.bestSellers')} />
            {bestSellers.length === 0 && (
              <Text color="secondary" className="px-4">
                {t('myStall.summary.noSales')}
              </Text>
            )}
            {bestSellers.map(({ productId, title, qty, takingsMinor }) => (
              <Row
                key={productId}
                start={
                  <Thumb product={products.find(({ id }) => id === productId) ?? { title }} className="h-11 w-11" />
                }
                title={title}
                subtitle={t('myStall.summary.sold', { count: qty })}
                end={amount(takingsMinor)}
              />
            ))}
          </>
        );
      }}
    </Resource>
  );
};

export default Trade;
