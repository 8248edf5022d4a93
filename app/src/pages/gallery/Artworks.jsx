import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Picture from '../../components/Picture';
import Price from '../../components/product/Price';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';

const Artworks = ({ products, onEdit }) => {
  const { t } = useTranslation();
  const renderArtwork = ({ item }) => (
    <Touchable onPress={() => onEdit(item.id)} className="w-1/2 gap-0.5 p-2">
      <Picture thumb url={item.photoUrls[0]} className="mb-1 aspect-square rounded-card" />
      <Text bold color="heading" numberOfLines={1}>
        {item.title}
      </Text>
      <Price product={item} />
    </Touchable>
  );
  return (
    <FlatList
      data={products.filter(({ isArtwork, isArchived }) => isArtwork && !isArchived)}
      numColumns={2}
      renderItem={renderArtwork}
      contentContainerStyle={{ flexGrow: 1, padding: 8 }}
      ListEmptyComponent={<EmptyState icon="color-palette-outline" message={t('gallery.noArtworks')} />}
    />
  );
};

export default Artworks;
