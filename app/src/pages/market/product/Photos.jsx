import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import PhotoViewer from '../../../components/PhotoViewer';
import Picture from '../../../components/Picture';
import ProductPicture from '../../../components/product/ProductPicture';
import Touchable from '../../../components/Touchable';

/** The page shows the small copies that the lists have already fetched. A tap fetches the full photo. */
const Photos = ({ product: { photoUrls, pictureUrl, title, isArtwork } }) => {
  const { t } = useTranslation();
  const [viewing, setViewing] = useState(null);
  if (!photoUrls.length)
    return pictureUrl && <ProductPicture url={pictureUrl} label={title} className="mx-4 h-52 rounded-card" />;

  const labelOf = (index) => t('discovery.photo', { number: index + 1, total: photoUrls.length });
  return (
    <View className="gap-2">
      <Touchable label={labelOf(0)} onPress={() => setViewing(0)} className="px-4">
        <Picture
          thumb
          url={photoUrls[0]}
          contentFit={isArtwork ? 'contain' : 'cover'}
          className="h-64 rounded-card bg-quiet"
        />
      </Touchable>
      {photoUrls.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
          {photoUrls.slice(1).map((url, index) => (
            <Touchable key={url} label={labelOf(index + 1)} onPress={() => setViewing(index + 1)}>
              <Picture thumb url={url} className="h-16 w-16 rounded-card" />
            </Touchable>
          ))}
        </ScrollView>
      )}
      {viewing !== null && (
        <PhotoViewer
          photos={photoUrls.map((url) => ({ url, title }))}
          index={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </View>
  );
};

export default Photos;
