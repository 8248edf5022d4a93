import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import { useConfig } from '../../controllers/accounts';
import { getUpdate } from '../../helpers/update';

const UpdateNeeded = () => {
  const { t } = useTranslation();
  const { data } = useConfig();
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        icon="cloud-download-outline"
        title={t('update.title')}
        message={t('update.message')}
        action={{ title: t('update.action'), onPress: () => getUpdate(data.appDownloadUrl) }}
      />
    </View>
  );
};

export default UpdateNeeded;
