import { Platform } from 'react-native';

/** How this phone is named in its user's list of devices: "TECNO KI5k", "iPhone". */
export const deviceName = () => {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  const { Manufacturer = '', Model = 'Android' } = Platform.constants;
  const namesMaker = Model.toLowerCase().includes(Manufacturer.toLowerCase());
  return (namesMaker ? Model : `${Manufacturer} ${Model}`).slice(0, 60);
};
