import { View } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';

/** An action in a list of people, with its icon where an avatar would be. */
const ActionRow = ({ icon, ...row }) => (
  <Row
    start={
      <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
        <Icon name={icon} size={20} color="onPrimary" />
      </View>
    }
    end={null}
    {...row}
  />
);

export default ActionRow;
