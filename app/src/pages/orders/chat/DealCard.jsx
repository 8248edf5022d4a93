import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import Amount from '../Amount';
import Line from '../Line';

/** The frame of an order or an offer in a chat. `facts` go under the total, and children under those. */
const DealCard = ({ title, tag, deal, facts, onPress, children }) => {
  const { t } = useTranslation();
  const Body = onPress ? Touchable : View;
  const hidden = deal.lineCount - deal.items.length;
  return (
    <View className="gap-2 p-3">
      <Body className="gap-2" onPress={onPress}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text bold color="heading">
            {title}
          </Text>
          {tag}
        </View>
        {deal.items.map((item, index) => (
          <Line key={index} item={item} currency={deal.currency} size={40} />
        ))}
        {hidden > 0 && <Text variant="meta">{t('orders.moreLines', { count: hidden })}</Text>}
        <View className="gap-0.5 border-t border-hairline pt-2">
          <Amount isTotal label={t('orders.total')} minor={deal.totalMinor} currency={deal.currency} />
          {Boolean(facts) && <Text variant="meta">{facts}</Text>}
        </View>
      </Body>
      {children}
    </View>
  );
};

export default DealCard;
