import { View } from 'react-native';
import { PALETTES } from '../../helpers/tokens';
import Logo from './Logo';

const Splash = () => (
  <View className="flex-1 items-center justify-center" style={{ backgroundColor: PALETTES.light.primary }}>
    <Logo size={144} />
  </View>
);

export default Splash;
