import clsx from 'clsx';
import { View } from 'react-native';
import Icon from '../Icon';
import { MODULE_ICONS } from './looks';

const ModuleIcon = ({ module, dimmed }) => (
  <View className={clsx('h-10 w-10 items-center justify-center rounded-card', dimmed ? 'bg-quiet' : 'bg-tint')}>
    <Icon name={MODULE_ICONS[module]} color={dimmed ? 'idle' : 'onTint'} />
  </View>
);

export default ModuleIcon;
