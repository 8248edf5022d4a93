import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PagedList from '../../components/PagedList';
import SearchField from '../../components/SearchField';
import SectionTitle from '../../components/SectionTitle';
import { useSettled } from '../../components/use-settled';
import { useStalls } from '../../controllers/discovery';
import LinkedFrameMaker from './LinkedFrameMaker';
import LinkRow from './LinkRow';

/** Those whom an artist has linked, then the others near her stall. */
const FrameMakers = ({ stall }) => {
  const { t } = useTranslation();
  const { id: artistId, country, lat, lng, linkedFrameMakerIds: linkedIds = [] } = stall;
  const [text, setText] = useState('');
  const q = useSettled(text.trim()) || undefined;
  const found = useStalls({ category: 'frame_maker', sort: 'distance', country, lat, lng, q });
  const showsLinked = !q && linkedIds.length > 0;

  const header = showsLinked && (
    <>
      <SectionTitle title={t('gallery.linked')} />
      {linkedIds.map((frameMakerId) => (
        <LinkedFrameMaker key={frameMakerId} pair={{ artistId, frameMakerId }} />
      ))}
      <SectionTitle title={t('gallery.others')} />
    </>
  );

  return (
    <>
      <SearchField value={text} onChangeText={setText} placeholder={t('gallery.search')} className="mx-4 mb-1 mt-3" />
      <PagedList
        query={found}
        items={found.items.filter(({ id }) => q || !linkedIds.includes(id))}
        header={header || null}
        renderItem={({ item }) => (
          <LinkRow stall={item} pair={{ artistId, frameMakerId: item.id }} isLinked={linkedIds.includes(item.id)} />
        )}
        empty={{ icon: 'image-outline', message: t(q ? 'gallery.noneMatch' : 'gallery.noOthers') }}
      />
    </>
  );
};

export default FrameMakers;
