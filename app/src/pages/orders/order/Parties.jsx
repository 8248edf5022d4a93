import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../../components/Avatar';
import IconButton from '../../../components/IconButton';
import { counterpartOf } from '../wording';
import Row from '../../../components/Row';
import { useOpenChat } from '../../../components/use-open-chat';
import { openPath } from '../../../helpers/links';

/** The other side of the order, with the way to their chat. A moderator sees both. */
const Parties = ({ order, role }) => {
  const { t } = useTranslation();
  const { openChat } = useOpenChat();
  const { stall, buyer } = order;
  const parties = [
    role !== 'seller' && {
      side: 'buyer',
      userId: order.sellerId,
      url: stall.photoUrl,
      icon: 'storefront',
      onPress: () => openPath(`/stalls/${stall.id}`),
    },
    role !== 'buyer' && { side: 'seller', userId: buyer.id, url: buyer.photoUrl, isGone: buyer.isDeleted },
  ];
  return parties.filter(Boolean).map(({ side, userId, url, icon, isGone, onPress }) => {
    const name = counterpartOf(order, side);
    return (
      <View key={side} className="-my-2 -ms-4 flex-row items-center">
        <Row
          start={<Avatar name={name} url={url} icon={icon} size={40} />}
          title={name}
          end={null}
          className="flex-1"
          onPress={onPress}
        />
        {!isGone && (
          <IconButton
            variant="quiet"
            icon="chatbubble-outline"
            size={20}
            label={t('orders.message', { name })}
            onPress={() => openChat(userId)}
          />
        )}
      </View>
    );
  });
};

export default Parties;
