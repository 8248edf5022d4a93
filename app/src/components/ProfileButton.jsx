import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../repository/session';
import Avatar from './Avatar';
import Touchable from './Touchable';

const ProfileButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Touchable
      label={t('common.myAccount')}
      onPress={() => navigation.navigate('More')}
      className="h-11 w-14 items-center justify-center"
    >
      <Avatar name={me?.name} url={me?.photoUrl} size={32} />
    </Touchable>
  );
};

export default ProfileButton;
