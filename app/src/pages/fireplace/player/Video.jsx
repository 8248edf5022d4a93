import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import { useVideo } from '../../../controllers/fireplace';
import VideoStatus from '../VideoStatus';
import Theatre from './Theatre';

const Video = ({ route }) => {
  const { t } = useTranslation();
  const query = useVideo(route.params.id);
  if (query.data?.url) return <Theatre key={query.data.id} video={query.data} />;
  return (
    <Screen title={query.data?.title ?? t('tabs.fireplace')}>
      <Resource query={query}>
        {(video) => (
          <View className="p-4">
            <VideoStatus video={video} />
          </View>
        )}
      </Resource>
    </Screen>
  );
};

export default Video;
