import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { SchemeContext } from '../helpers/theme';

/** Follows the phone's light or dark setting. */
const Themed = ({ children }) => (
  <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
    <StatusBar style="auto" />
    {children}
  </SchemeContext>
);

export default Themed;
