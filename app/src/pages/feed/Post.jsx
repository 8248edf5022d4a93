import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FEED_LIMITS } from '../../../../domain/limits/feed.js';
import PagedList from '../../components/PagedList';
import ReplyBar from '../../components/posting/ReplyBar';
import Resource from '../../components/Resource';
import Screen from '../../components/Screen';
import { useGoBack } from '../../components/use-go-back';
import { usePost, useReplies } from '../../controllers/feed';
import PostRow from './PostRow';

const Post = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const goBack = useGoBack();
  const post = usePost(id);
  const replies = useReplies(id);
  const showTag = useCallback((tag) => navigation.popTo('Home', { screen: 'Feed', params: { tag } }), [navigation]);
  const takesReplies = post.data?.status === 'visible' && !post.data.parentId;

  return (
    <Screen
      title={t('feed.postTitle')}
      footer={
        takesReplies && <ReplyBar isShort module="feed" path={`/posts/${id}`} maxLength={FEED_LIMITS.textLength} />
      }
    >
      <Resource query={post}>
        {(shown) => (
          <PagedList
            query={replies}
            header={<PostRow isOpen post={shown} onTag={showTag} onGone={goBack} />}
            renderItem={({ item }) => <PostRow post={item} onTag={showTag} />}
            empty={takesReplies && { icon: 'chatbubbles-outline', message: t('posting.noReplies') }}
          />
        )}
      </Resource>
    </Screen>
  );
};

export default Post;
