import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import { whereIs } from '../../components/map/describe-pin';
import Rating from '../../components/Rating';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { joinFacts } from '../market/stall-facts';
import { priceOf } from './facts';
import VerifiedTag from './VerifiedTag';

const ServiceRow = ({ service }) => {
  const navigation = useNavigation();
  const { provider } = service;
  return (
    <Touchable
      onPress={() => navigation.navigate('Provider', { id: service.providerId })}
      className="flex-row gap-3 border-b border-hairline px-4 py-3"
    >
      <Avatar name={provider.name} url={provider.photoUrl} size={52} />
      <View className="flex-1 gap-1">
        <Text variant="title" bold numberOfLines={2}>
          {service.title}
        </Text>
        <Text color="secondary" numberOfLines={1}>
          {joinFacts(provider.name, whereIs(service))}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <VerifiedTag provider={provider} />
          <Rating average={provider.ratingAvg} count={provider.ratingCount} />
        </View>
        <Text bold color="primary">
          {priceOf(service)}
        </Text>
      </View>
    </Touchable>
  );
};

export default memo(ServiceRow);
