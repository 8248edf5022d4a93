import { useTranslation } from 'react-i18next';
import Tag from '../../components/Tag';
import Text from '../../components/Text';

/** Why others do not see a thread or advert. Nothing, if they do. */
const EntryStatus = ({ entry: { status, isRejected, rejectionReason, isHidden } }) => {
  const { t } = useTranslation();
  if (isRejected) {
    return (
      <>
        <Tag tone="error" icon="close-circle-outline" label={t('communities.rejected')} />
        {Boolean(rejectionReason) && <Text color="error">{rejectionReason}</Text>}
      </>
    );
  }
  if (status === 'pending') return <Tag tone="warning" icon="time-outline" label={t('communities.pending')} />;
  if (status === 'closed') return <Tag label={t('communities.job.closed')} />;
  return isHidden ? <Tag tone="warning" icon="eye-off-outline" label={t('moderation.hidden')} /> : null;
};

export default EntryStatus;
