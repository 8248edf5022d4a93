import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Directions from '../../../components/map/Directions';
import PagedList from '../../../components/PagedList';
import ProductRow from '../../../components/product/ProductRow';
import Reviews from '../../../components/ratings/Reviews';
import SectionTitle from '../../../components/SectionTitle';
import Text from '../../../components/Text';
import TextTabs from '../../../components/TextTabs';
import { useSheet } from '../../../components/use-sheet';
import { useStallProducts } from '../../../controllers/discovery';
import GalleryViewer from '../../gallery/GalleryViewer';
import Artwork from './Artwork';
import LinkedStall from './LinkedStall';
import StallHead from './StallHead';
import StallTerms from './StallTerms';

const StallBody = ({ stall }) => {
  const { t } = useTranslation();
  const isArtist = stall.category === 'artist';
  const products = useStallProducts(stall.id);
  const [tab, setTab] = useState('goods');
  const [viewer, openViewer] = useSheet();
  const view = (first) => openViewer(GalleryViewer, { products: products.items, first });

  const tabs = [
    { value: 'goods', label: t(isArtist ? 'discovery.gallery' : 'discovery.products') },
    ...(stall.linkedFrameMakerIds.length ? [{ value: 'frames', label: t('discovery.frames') }] : []),
    { value: 'reviews', label: t('discovery.reviews') },
    { value: 'about', label: t('discovery.about') },
  ];
  const panels = {
    frames: () => (
      <>
        <SectionTitle title={t('discovery.frameMakers')} />
        {stall.linkedFrameMakerIds.map((id) => (
          <LinkedStall key={id} stallId={id} />
        ))}
      </>
    ),
    reviews: () => (
      <View className="p-4">
        <Reviews targetType="stall" targetId={stall.id} />
      </View>
    ),
    about: () => (
      <>
        {Boolean(stall.description) && <Text className="px-4 py-2">{stall.description}</Text>}
        <Directions type="stall" to={stall} icon="storefront" landmark={stall.landmark} />
        <StallTerms stall={stall} />
      </>
    ),
  };
  const header = (
    <View className="gap-1">
      <StallHead stall={stall} />
      <TextTabs tabs={tabs} value={tab} onChange={setTab} />
      <View>{panels[tab]?.()}</View>
      {viewer}
    </View>
  );

  // One list serves every tab, so that the page keeps its place when the tab changes.
  return (
    <PagedList
      query={products}
      header={header}
      initialNumToRender={6}
      renderItem={({ item }) =>
        item.isArtwork ? <Artwork product={item} onView={view} /> : <ProductRow product={item} stall={stall} />
      }
      empty={{ icon: 'basket-outline', message: t('discovery.noProducts') }}
      contentContainerStyle={{ paddingBottom: 8 }}
      {...(tab === 'goods'
        ? { items: products.items }
        : { items: [], ListEmptyComponent: null, onEndReached: undefined })}
    />
  );
};

export default StallBody;
