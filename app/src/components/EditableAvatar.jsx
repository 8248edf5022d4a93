import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from './Avatar';
import { choosePhotos } from './choose-photos';
import Icon from './Icon';
import Touchable from './Touchable';

/** An Avatar that a tap changes. `onChange` gets a file's address, or null to remove it. */
const EditableAvatar = ({ label, url, onChange, ...avatar }) => {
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
    <Touchable label={label} onPress={choose}>
      <Avatar url={url} {...avatar} />
      <View className="absolute -bottom-1 -end-1 h-8 w-8 items-center justify-center rounded-full border-2 border-surface bg-primary">
        <Icon name="camera" size={15} color="onPrimary" />
      </View>
    </Touchable>
  );
};

export default EditableAvatar;
