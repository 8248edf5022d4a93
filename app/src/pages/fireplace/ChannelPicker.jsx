import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PagedList from '../../components/PagedList';
import Picture from '../../components/Picture';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useChannels } from '../../controllers/fireplace';
import FollowButton from './FollowButton';

/** Following a channel raises its rank, but a row must not move from under the thumb. */
const useSteadyOrder = (items) => {
  const [ids, setIds] = useState([]);
  const fresh = items.map(({ id }) => id).filter((id) => !ids.includes(id));
  if (fresh.length > 0) setIds([...ids, ...fresh]);
  return [...items].sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
};

const ChannelPicker = () => {
  const { t } = useTranslation();
  const channels = useChannels();
  const items = useSteadyOrder(channels.items);

  const renderItem = ({ item }) => (
    <Row
      start={<Picture url={item.thumbUrl} thumb icon="videocam-outline" className="h-14 w-14 rounded-card" />}
      title={item.name}
      subtitle={`${t('fireplace.videoCount', { count: item.videoCount })} · ${t('fireplace.followerCount', { count: item.followerCount })}`}
      end={<FollowButton {...item} />}
    />
  );

  return (
    <PagedList
      query={channels}
      items={items}
      renderItem={renderItem}
      empty={{ icon: 'flame-outline', message: t('fireplace.empty.all') }}
      header={
        <View className="gap-1 px-4 py-3">
          <Text variant="header">{t('fireplace.pickTitle')}</Text>
          <Text color="secondary">{t('fireplace.pickHint')}</Text>
        </View>
      }
    />
  );
};

export default ChannelPicker;
