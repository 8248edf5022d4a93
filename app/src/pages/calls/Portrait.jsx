import { ScrollView, View } from 'react-native';
import Avatar from '../../components/Avatar';
import Text from '../../components/Text';

/** Who the call is with, and beneath that how it stands. */
const Portrait = ({ call: { title, photoUrl, isGroup }, children }) => (
  <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-8 pb-10">
    <View className="mb-4 rounded-full bg-white/5 p-4">
      <View className="rounded-full bg-white/5 p-3">
        <Avatar name={title} url={photoUrl} icon={isGroup ? 'people' : undefined} size={128} />
      </View>
    </View>
    <Text variant="heading" role="heading" numberOfLines={2} className="text-center">
      {title}
    </Text>
    {children}
  </ScrollView>
);

export default Portrait;
