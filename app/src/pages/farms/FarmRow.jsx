import { View } from 'react-native';
import { whereIs } from '../../components/map/describe-pin';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import FarmPicture from './FarmPicture';

const FarmRow = ({ farm, onPress }) => (
  <Touchable onPress={onPress} className="flex-row items-center gap-3 px-4 py-2">
    <FarmPicture farm={farm} />
    <View className="flex-1">
      <Text variant="title" bold numberOfLines={1}>
        {farm.name}
      </Text>
      <Text numberOfLines={1}>{farm.produce.join(', ')}</Text>
      <Text variant="meta">{whereIs(farm)}</Text>
    </View>
  </Touchable>
);

export default FarmRow;
