import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../repository/connection';
import Icon from './Icon';
import Text from './Text';

const OfflineBanner = () => {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-1.5 bg-warning px-4 py-1">
      <Icon name="cloud-offline-outline" size={14} color="onWarning" />
      <Text variant="meta" color="onWarning" className="shrink">
        {t('common.offline')}
      </Text>
    </View>
  );
};

export default OfflineBanner;
