import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE } from '../../../../domain/durations.js';
import CountryPill from '../../components/CountryPill';
import FloatingButton, { FLOATING_ROOM } from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import TextTabs from '../../components/TextTabs';
import { useLatest } from '../../components/use-latest';
import { reloadFeed, usePosts } from '../../controllers/feed';
import { useMe } from '../../repository/session';
import PostRow from './PostRow';
import TrendingTags from './TrendingTags';

const SORTS = ['recent', 'trending'];
const FRESH_FOR = 5 * MINUTE;

const Feed = ({ navigation, route }) => {
  const { t } = useTranslation();
  const me = useMe();
  const [chosenCountry, setCountry] = useState();
  const { tag, sort: chosenSort } = route.params ?? {};
  const country = chosenCountry ?? me?.country;
  const sort = !tag && chosenSort === 'trending' ? 'trending' : 'recent';
  const params = { country, sort, tag };
  const posts = usePosts(params);
  const list = useRef();
  useScrollToTop(list);

  const showTag = useCallback((chosen) => navigation.setParams({ tag: chosen, sort: undefined }), [navigation]);
  const renderPost = useCallback(({ item }) => <PostRow post={item} onTag={showTag} />, [showTag]);
  const write = () => navigation.navigate('NewPost');
  const reload = () => reloadFeed(params);
  const showNewest = () => {
    list.current?.scrollToOffset({ offset: 0 });
    reload();
  };

  // Someone who has scrolled past the first page keeps their place instead.
  const reloadIfOld = useLatest(() => {
    if (posts.data?.pages.length === 1 && Date.now() - posts.dataUpdatedAt > FRESH_FOR) reload();
  });
  useFocusEffect(reloadIfOld);

  const header = (
    <View className="border-b border-hairline pb-2 pt-1">
      <SectionTitle
        title={t('feed.talkedAbout')}
        className="px-4"
        end={<CountryPill value={country} onChange={setCountry} />}
      />
      <TrendingTags country={country} value={tag} onChange={showTag} />
    </View>
  );
  const actions = (
    <>
      <IconButton icon="refresh" label={t('feed.newest')} onPress={showNewest} />
      <IconButton
        icon="people-outline"
        label={t('communities.title')}
        onPress={() => navigation.navigate('Communities')}
      />
    </>
  );

  return (
    <Screen title={t('tabs.feed')} actions={actions}>
      <TextTabs
        tabs={SORTS.map((value) => ({ value, label: t(`feed.sorts.${value}`) }))}
        value={sort}
        onChange={(chosen) => navigation.setParams({ sort: chosen, tag: undefined })}
      />
      <PagedList
        ref={list}
        key={`${sort} ${tag}`}
        query={{ ...posts, refetch: reload }}
        header={header}
        renderItem={renderPost}
        initialNumToRender={5}
        contentContainerStyle={FLOATING_ROOM}
        empty={{
          icon: 'newspaper-outline',
          message: t(`feed.empty.${tag ? 'tag' : sort}`, { tag }),
          action: { title: t('feed.write'), onPress: write },
        }}
      />
      {(posts.items.length > 0 || !posts.data) && (
        <FloatingButton icon="create-outline" label={t('feed.write')} onPress={write} />
      )}
    </Screen>
  );
};

export default Feed;
