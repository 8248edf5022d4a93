import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CountryPill from '../../components/CountryPill';
import FloatingButton, { FLOATING_ROOM } from '../../components/FloatingButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import TextTabs from '../../components/TextTabs';
import { useSettled } from '../../components/use-settled';
import { useCommunities } from '../../controllers/communities';
import { useMe } from '../../repository/session';
import CommunityCard from './CommunityCard';

const TABS = ['discover', 'joined'];
const renderCard = ({ item }) => <CommunityCard community={item} />;

const Communities = ({ navigation }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS[0]);
  const [search, setSearch] = useState('');
  const [country, setCountry] = useState(useMe()?.country);
  const q = useSettled(search.trim());
  const isBrowsing = tab === 'discover';
  const communities = useCommunities(isBrowsing ? { country, ...(q && { q }) } : { joined: true });

  const start = { title: t('communities.start'), onPress: () => navigation.navigate('CommunityForm') };
  const discover = { title: t('communities.tabs.discover'), onPress: () => setTab('discover') };
  const empty = isBrowsing
    ? { message: t(q ? 'communities.noneFound' : 'communities.none'), action: start }
    : { message: t('communities.noneJoined'), action: discover };

  return (
    <Screen title={t('communities.title')}>
      <TextTabs
        tabs={TABS.map((value) => ({ value, label: t(`communities.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {isBrowsing && (
        <View className="flex-row items-center gap-2 px-4 pb-1 pt-3">
          <SearchField className="flex-1" value={search} onChangeText={setSearch} placeholder={t('common.search')} />
          <CountryPill value={country} onChange={setCountry} />
        </View>
      )}
      <PagedList
        query={communities}
        renderItem={renderCard}
        contentContainerStyle={FLOATING_ROOM}
        empty={{ icon: 'people-outline', ...empty }}
      />
      {communities.items.length > 0 && <FloatingButton icon="add" label={start.title} onPress={start.onPress} />}
    </Screen>
  );
};

export default Communities;
