import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOlderThan } from '../../../../domain/versions.js';
import Button from '../../components/Button';
import { confirm } from '../../components/dialogs';
import IconButton from '../../components/IconButton';
import Picture from '../../components/Picture';
import Progress from '../../components/Progress';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { removeUtility, useInstall, useInstalled } from '../../controllers/utilities';
import { formatBytes } from '../../helpers/format';
import { errorText } from '../../helpers/i18n';

const UtilityRow = ({ utility }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title } = utility;
  const installed = useInstalled(id);
  const install = useInstall(utility);
  const isOutdated = Boolean(installed) && isOlderThan(installed.version, utility.version);

  const labelOf = (key) => t('utilities.actionOn', { action: t(key), title });
  const action = (key, onPress, look) => (
    <Button small title={t(key)} label={labelOf(key)} onPress={onPress} {...look} />
  );
  const remove = async () => {
    const question = { title: t('utilities.removeTitle', { title }), message: t('utilities.removeHint') };
    if (await confirm({ ...question, action: t('common.remove'), destructive: true })) await removeUtility(installed);
  };

  return (
    <View className="gap-2 border-b border-hairline p-4">
      <View className="flex-row gap-3">
        <View className="h-16 w-16 rounded-card bg-tint p-2.5">
          <Picture url={utility.icon} icon="school-outline" contentFit="contain" className="flex-1" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="title" bold>
            {title}
          </Text>
          <Text color="secondary">{utility.description}</Text>
        </View>
      </View>
      {install.isPending ? (
        <Progress label={t('utilities.downloading')} part={install.part} />
      ) : (
        <View className="flex-row flex-wrap items-center justify-end gap-2">
          <View className="grow flex-row items-center gap-2">
            <Text variant="meta">{formatBytes(utility.sizeKb * 1000)}</Text>
            {installed && <Tag tone="success" icon="checkmark" label={t('utilities.ready')} />}
          </View>
          {installed && (
            <IconButton
              icon="trash-outline"
              size={20}
              color="secondary"
              label={labelOf('common.remove')}
              onPress={remove}
            />
          )}
          {isOutdated && action('utilities.update', install.mutate, { variant: 'tint' })}
          {installed
            ? action('utilities.open', () => navigation.navigate('Utility', { id }))
            : action('utilities.download', install.mutate, { variant: 'tint', icon: 'download-outline' })}
        </View>
      )}
      {install.isError && (
        <Text role="alert" color="error">
          {errorText(install.error)}
        </Text>
      )}
    </View>
  );
};

export default UtilityRow;
