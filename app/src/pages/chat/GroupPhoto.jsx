import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import { choosePhotos } from '../../components/choose-photos';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';

/** A group's picture, which a tap changes. `onChange` gets a file's address, or null to remove it. */
const GroupPhoto = ({ title, url, size, onChange }) => {
  const { t } = useTranslation();
  const choose = async () => {
    const remove = {
      icon: 'trash-outline',
      label: t('chat.removePhoto'),
      destructive: true,
      onPress: () => onChange(null),
    };
    const [photo] = await choosePhotos({ moreItems: url ? [remove] : [] });
    if (photo) onChange(photo.uri);
  };
  return (
    <Touchable label={t('chat.groupPhoto')} onPress={choose}>
      <Avatar name={title} url={url} icon="people" size={size} />
      <View className="absolute -bottom-1 -end-1 h-8 w-8 items-center justify-center rounded-full border-2 border-surface bg-primary">
        <Icon name="camera" size={15} color="onPrimary" />
      </View>
    </Touchable>
  );
};

export default GroupPhoto;
