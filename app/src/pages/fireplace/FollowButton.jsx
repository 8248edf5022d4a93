import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useFollowChannel } from '../../controllers/fireplace';
import { toastError } from '../../helpers/toast';

const FollowButton = ({ id, name, isFollowed }) => {
  const { t } = useTranslation();
  const follow = useFollowChannel(id);
  return (
    <Button
      small
      variant={isFollowed ? 'quiet' : 'tint'}
      title={isFollowed ? t('fireplace.following') : t('fireplace.follow')}
      label={isFollowed ? t('fireplace.unfollowNamed', { name }) : t('fireplace.followNamed', { name })}
      loading={follow.isPending}
      onPress={() => follow.mutate(!isFollowed, { onError: toastError })}
    />
  );
};

export default FollowButton;
