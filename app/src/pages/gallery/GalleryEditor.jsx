import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import TextTabs from '../../components/TextTabs';
import WithStall from '../stall/WithStall';
import Artworks from './Artworks';
import FrameMakers from './FrameMakers';

const GalleryEditor = ({ navigation }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState('artworks');
  const tabs = ['artworks', 'frameMakers'].map((value) => ({ value, label: t(`gallery.tabs.${value}`) }));
  const edit = (productId) => navigation.navigate('ProductEditor', { productId });
  const footer = tab === 'artworks' && <Button icon="add" title={t('gallery.add')} onPress={() => edit('new')} />;

  return (
    <WithStall>
      {({ stall, products }) => (
        <Screen title={t('gallery.title')} footer={footer}>
          <TextTabs tabs={tabs} value={tab} onChange={setTab} />
          {tab === 'artworks' ? <Artworks products={products} onEdit={edit} /> : <FrameMakers stall={stall} />}
        </Screen>
      )}
    </WithStall>
  );
};

export default GalleryEditor;
