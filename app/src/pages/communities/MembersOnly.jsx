import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import JoinButton from './JoinButton';

/** Its children for a member. Anyone else is offered to join, or told why they cannot. */
const MembersOnly = ({ community, children }) => {
  const { t } = useTranslation();
  if (community.role === 'removed') return <Notice icon="ban-outline" message={t('errors.removed_from_community')} />;
  return community.role ? children : <JoinButton community={community} title={t('communities.joinToPost')} />;
};

export default MembersOnly;
