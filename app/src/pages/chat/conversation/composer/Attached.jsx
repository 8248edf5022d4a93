import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../../components/IconButton';

/** Something above the input that goes with the next message. */
const Attached = ({ onRemove, children }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5 px-2 pt-2">
      <View className="flex-1">{children}</View>
      <IconButton icon="close" size={20} color="secondary" label={t('common.cancel')} onPress={onRemove} />
    </View>
  );
};

export default Attached;
