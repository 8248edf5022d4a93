import { useTranslation } from 'react-i18next';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useLinkingArtists } from '../../controllers/frame-links';
import { useMyStall } from '../../controllers/my-stall';
import WithStall from '../stall/WithStall';
import LinkRow from './LinkRow';

/** For a frame maker: the galleries that show their stall. */
const LinkedArtists = () => {
  const { t } = useTranslation();
  const frameMakerId = useMyStall().data?.stall?.id;
  const artists = useLinkingArtists(frameMakerId);
  return (
    <WithStall>
      {() => (
        <Screen title={t('gallery.artists')}>
          <PagedList
            query={artists}
            renderItem={({ item }) => <LinkRow isLinked stall={item} pair={{ artistId: item.id, frameMakerId }} />}
            empty={{ icon: 'color-palette-outline', message: t('gallery.noArtists') }}
          />
        </Screen>
      )}
    </WithStall>
  );
};

export default LinkedArtists;
