import { View } from 'react-native';
import PostPhoto from '../../../components/posting/PostPhoto';
import Text from '../../../components/Text';

/** Anything with a name: a stall, product, account, order, community, video or event. */
const ListingItem = ({ item: { preview } }) => (
  <View className="flex-row items-start gap-3">
    {Boolean(preview.imageUrl) && <PostPhoto thumb url={preview.imageUrl} className="h-16 w-16" />}
    <View className="flex-1 gap-0.5">
      <Text variant="title" bold>
        {preview.title}
      </Text>
      {Boolean(preview.text) && <Text selectable>{preview.text}</Text>}
    </View>
  </View>
);

export default ListingItem;
