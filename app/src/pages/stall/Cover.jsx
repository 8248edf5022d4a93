import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { coverPicture } from '../../../../domain/pictures.js';
import { choosePhotos } from '../../components/choose-photos';
import Icon from '../../components/Icon';
import Picture from '../../components/Picture';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { toastError } from '../../helpers/toast';

/** The stall's photo, or its category's picture until it has one. `onChange` gets a picked file, or null. */
const Cover = ({ photoUrl, category, onChange }) => {
  const { t } = useTranslation();
  const label = t(photoUrl ? 'myStall.changePhoto' : 'myStall.addPhoto');
  const change = (uri) => onChange(uri).catch(toastError);

  const choose = async () => {
    const remove = { icon: 'trash-outline', label: t('common.remove'), destructive: true, onPress: () => change(null) };
    const [photo] = await choosePhotos({ moreItems: [photoUrl && remove] });
    if (photo) change(photo.uri);
  };

  return (
    <Touchable label={label} onPress={choose}>
      <Picture url={photoUrl ?? coverPicture(category)} className="h-32 rounded-card">
        <View className="absolute bottom-2 end-2 flex-row items-center gap-1.5 rounded-full bg-black/70 px-3 py-1.5">
          <Icon name="camera" size={16} color="white" />
          <Text bold color="white">
            {label}
          </Text>
        </View>
      </Picture>
    </Touchable>
  );
};

export default Cover;
