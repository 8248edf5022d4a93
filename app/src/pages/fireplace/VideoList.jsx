import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PagedList from '../../components/PagedList';
import { useSheet } from '../../components/use-sheet';
import { useVideos } from '../../controllers/fireplace';
import VideoCard from './VideoCard';

/** `children` go above the videos. */
const VideoList = ({ scope, hasUnsent, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const videos = useVideos(scope);
  const [sheet, openSheet] = useSheet();
  const [title, route] =
    scope === 'followed' ? [t('fireplace.pickTitle'), 'Channels'] : [t('fireplace.upload.title'), 'UploadVideo'];
  const action = { title, onPress: () => navigation.navigate(route) };
  return (
    <>
      <PagedList
        query={videos}
        renderItem={({ item }) => <VideoCard video={item} openSheet={openSheet} />}
        header={<View>{children}</View>}
        empty={hasUnsent ? null : { icon: 'flame-outline', message: t(`fireplace.empty.${scope}`), action }}
      />
      {sheet}
    </>
  );
};

export default VideoList;
