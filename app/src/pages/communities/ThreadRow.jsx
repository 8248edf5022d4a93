import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PostAction from '../../components/posting/PostAction';
import PostFrame from '../../components/posting/PostFrame';
import PostText from '../../components/posting/PostText';
import EntryStatus from './EntryStatus';
import { useEntryMenu } from './use-entry-menu';

const LINES_IN_A_LIST = 6;

/** A thread or a reply. `isOpen` says that this is its own page. */
const ThreadRow = ({ entry, community, isOpen, onGone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, showMenu] = useEntryMenu('thread', entry, community, onGone);
  const { id, threadId, replyCount } = entry;
  const open = isOpen || threadId ? undefined : () => navigation.navigate('Thread', { id });
  return (
    <>
      <PostFrame author={entry.author} createdAt={entry.createdAt} onMenu={showMenu} onOpen={open}>
        <PostText text={entry.text} numberOfLines={open && LINES_IN_A_LIST} />
        <EntryStatus entry={entry} />
        <View className={open && '-mt-2'}>
          {open && (
            <PostAction
              icon="chatbubble-outline"
              count={replyCount}
              label={t('posting.replies', { count: replyCount })}
              onPress={open}
            />
          )}
        </View>
      </PostFrame>
      {sheet}
    </>
  );
};

export default memo(ThreadRow);
