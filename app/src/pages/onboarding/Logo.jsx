import { Image } from 'react-native';
import { LOGO } from '../../helpers/logo';

const Logo = ({ size }) => <Image source={LOGO} style={{ width: size, height: size, borderRadius: size / 4 }} />;

export default Logo;
