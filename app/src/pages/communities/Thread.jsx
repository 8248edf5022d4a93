import { useTranslation } from 'react-i18next';
import { COMMUNITY_LIMITS } from '../../../../domain/limits/communities.js';
import PagedList from '../../components/PagedList';
import ReplyBar from '../../components/posting/ReplyBar';
import Resource from '../../components/Resource';
import Screen from '../../components/Screen';
import { useGoBack } from '../../components/use-go-back';
import { useEntry, useThreadReplies } from '../../controllers/communities';
import MembersOnly from './MembersOnly';
import ThreadRow from './ThreadRow';

const Thread = ({ route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const goBack = useGoBack();
  const thread = useEntry('thread', id);
  const replies = useThreadReplies(id);
  const { community, status, isHidden } = thread.data ?? {};
  const takesReplies = status === 'visible' && !isHidden;

  const footer = takesReplies && (
    <MembersOnly community={community}>
      <ReplyBar module="communities" path={`/threads/${id}`} maxLength={COMMUNITY_LIMITS.textLength} />
    </MembersOnly>
  );
  return (
    <Screen title={t('communities.thread.title')} subtitle={community?.name} footer={footer}>
      <Resource query={thread}>
        {(entry) => (
          <PagedList
            query={replies}
            header={<ThreadRow isOpen entry={entry} community={community} onGone={goBack} />}
            renderItem={({ item }) => <ThreadRow entry={item} community={community} />}
            empty={takesReplies && { icon: 'chatbubbles-outline', message: t('posting.noReplies') }}
          />
        )}
      </Resource>
    </Screen>
  );
};

export default Thread;
