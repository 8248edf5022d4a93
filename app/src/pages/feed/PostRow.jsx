import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PostAction from '../../components/posting/PostAction';
import PostFrame from '../../components/posting/PostFrame';
import PostPhoto from '../../components/posting/PostPhoto';
import PostText from '../../components/posting/PostText';
import { usePostMenu } from '../../components/posting/use-post-menu';
import ProductCard from '../../components/product/ProductCard';
import Tag from '../../components/Tag';
import { useToggleLike } from '../../controllers/feed';
import { linkTo } from '../../helpers/links';
import { shareText } from '../../helpers/share';

/** A post or a reply. `isOpen` says that this is its own page. */
const PostRow = ({ post, isOpen, onTag, onGone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, author, text, isLiked, likeCount, replyCount, parentId } = post;
  const toggleLike = useToggleLike(id);
  const [sheet, showMenu] = usePostMenu({ module: 'feed', type: 'post', id, author, text, onGone });
  const open = isOpen || parentId ? undefined : () => navigation.navigate('Post', { id });

  return (
    <>
      <PostFrame author={author} createdAt={post.createdAt} onMenu={showMenu} onOpen={open}>
        {post.status === 'hidden' && <Tag tone="warning" icon="eye-off-outline" label={t('moderation.hidden')} />}
        {Boolean(text) && <PostText text={text} onTag={onTag} />}
        {Boolean(post.imageUrl) && <PostPhoto url={post.imageUrl} />}
        {post.productIds.map((productId) => (
          <ProductCard key={productId} productId={productId} compact />
        ))}
        <View className="-mt-2 flex-row gap-2">
          <PostAction
            icon={isLiked ? 'heart' : 'heart-outline'}
            color={isLiked ? 'liked' : 'secondary'}
            count={likeCount}
            label={t('feed.likes', { count: likeCount })}
            aria-pressed={isLiked}
            accessibilityState={{ selected: isLiked }}
            onPress={() => toggleLike(post)}
          />
          {open && (
            <PostAction
              icon="chatbubble-outline"
              count={replyCount}
              label={t('posting.replies', { count: replyCount })}
              onPress={open}
            />
          )}
          {!parentId && (
            <PostAction
              icon="share-social-outline"
              label={t('common.share')}
              onPress={() => shareText(`${text}\n${linkTo(`/posts/${id}`)}`.trim())}
            />
          )}
        </View>
      </PostFrame>
      {sheet}
    </>
  );
};

export default memo(PostRow);
