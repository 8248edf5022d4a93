import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useMembership } from '../../controllers/communities';
import { toastError } from '../../helpers/toast';

const JoinButton = ({ community: { id, name }, ...button }) => {
  const { t } = useTranslation();
  const membership = useMembership(id, { onError: toastError });
  return (
    <Button
      title={t('communities.join')}
      label={t('communities.joinNamed', { name })}
      loading={membership.isPending}
      onPress={() => membership.mutate('join')}
      {...button}
    />
  );
};

export default JoinButton;
