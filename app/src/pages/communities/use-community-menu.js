import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isJudgeRole, isMemberRole } from '../../../../domain/communities.js';
import { confirm, openMenu } from '../../components/dialogs';
import MuteSheet from '../../components/notifications/MuteSheet';
import ReportSheet from '../../components/ReportSheet';
import { useGoBack } from '../../components/use-go-back';
import { useSheet } from '../../components/use-sheet';
import { useMembership } from '../../controllers/communities';
import { linkTo } from '../../helpers/links';
import { shareText } from '../../helpers/share';
import { toastError } from '../../helpers/toast';

const leavingHint = ({ role, memberCount, organizerIds }) => {
  if (memberCount === 1) return 'communities.leaveLast';
  return role === 'organizer' && organizerIds.length === 1 ? 'communities.leaveOrganizer' : 'communities.leaveHint';
};

export const useCommunityMenu = (community) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [sheet, openSheet] = useSheet();
  const { id, name, role } = community;
  const membership = useMembership(id, { onSuccess: goBack, onError: toastError });

  const leave = async () => {
    const question = { title: t('communities.leaveTitle', { name }), message: t(leavingHint(community)) };
    if (await confirm({ ...question, action: t('communities.leave'), destructive: true })) membership.mutate('leave');
  };
  const item = (icon, label, onPress) => ({ icon, label: t(label), onPress });
  const showMenu = () =>
    openMenu({
      items: [
        item('people-outline', 'communities.members', () => navigation.navigate('CommunityMembers', { id })),
        isJudgeRole(role) &&
          item('shield-checkmark-outline', 'moderation.title', () =>
            navigation.navigate('Moderation', { scopeId: id }),
          ),
        role === 'organizer' &&
          item('create-outline', 'communities.edit', () => navigation.navigate('CommunityForm', { id })),
        item('share-social-outline', 'common.share', () => shareText(`${name}\n${linkTo(`/communities/${id}`)}`)),
        isMemberRole(role) &&
          item('notifications-off-outline', 'communities.mute', () => openSheet(MuteSheet, { id, name })),
        role !== 'organizer' &&
          item('flag-outline', 'report.action', () =>
            openSheet(ReportSheet, { targetType: 'community', targetId: id }),
          ),
        isMemberRole(role) && { ...item('exit-outline', 'communities.leave', leave), destructive: true },
      ],
    });
  return [sheet, showMenu];
};
