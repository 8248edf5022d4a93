import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isJudgeRole } from '../../../../domain/communities.js';
import { usePostMenu } from '../../components/posting/use-post-menu';

export const useEntryMenu = (kind, entry, community, onGone) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, threadId } = entry;
  const edit = () => navigation.navigate('EntryForm', { communityId: community.id, kind, id });
  return usePostMenu({
    module: 'communities',
    type: kind,
    id,
    author: entry.author ?? entry.poster,
    text: entry.text ?? entry.description,
    isJudge: isJudgeRole(community.role),
    isPublic: status !== 'pending',
    ownItems: [!threadId && { icon: 'create-outline', label: t('common.edit'), onPress: edit }],
    onGone,
  });
};
