import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import PostingRefusal from '../../../components/posting/PostingRefusal';
import Progress from '../../../components/Progress';
import Text from '../../../components/Text';
import { outbox, useUploadProgress } from '../../../controllers/outbox';
import { useOnline } from '../../../repository/connection';

const UnsentVideo = ({ item: { id, payload, files, status, error } }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  // The outbox gives each file an equal share, but the thumbnail takes no time.
  const part = Math.min(1, useUploadProgress(id) * files.length);
  const { title } = payload.body;
  const hasFailed = status === 'failed';

  return (
    <View className="gap-1 px-4 pb-2 pt-1">
      {hasFailed ? (
        <>
          <Text variant="title" bold>
            {title}
          </Text>
          <PostingRefusal error={error} />
        </>
      ) : (
        <Progress
          part={part}
          label={isOnline ? t('fireplace.upload.sending', { title }) : t('fireplace.upload.waiting', { title })}
        />
      )}
      <View className="flex-row justify-end gap-2">
        <Button small variant="dangerText" title={t('common.discard')} onPress={() => outbox.discard(id)} />
        {hasFailed && <Button small variant="tint" title={t('common.retry')} onPress={() => outbox.retry(id)} />}
      </View>
    </View>
  );
};

export default UnsentVideo;
