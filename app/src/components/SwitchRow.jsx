import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import Row from './Row';

/** The whole row is the switch. */
const SwitchRow = ({ value, onChange, ...row }) => (
  <Row
    role="switch"
    label={row.title}
    aria-checked={value}
    onPress={() => onChange(!value)}
    end={
      <View aria-hidden pointerEvents="none">
        <Switch value={value} />
      </View>
    }
    {...row}
  />
);

export default SwitchRow;
