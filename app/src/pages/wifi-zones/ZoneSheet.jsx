import { View } from 'react-native';
import Directions from '../../components/map/Directions';
import Sheet from '../../components/Sheet';

const ZoneSheet = ({ zone, onClose }) => (
  <Sheet visible flush title={zone.name} onClose={onClose}>
    <View className="pb-4">
      <Directions type="wifi_zone" to={zone} icon="wifi" landmark={zone.clusterName} />
    </View>
  </Sheet>
);

export default ZoneSheet;
