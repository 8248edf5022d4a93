import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatWhen } from '../../helpers/format';
import { personName } from '../../helpers/person-name';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import Text from '../Text';

/** A post's row: the avatar's column, then the name, the time and a menu above the content. A tap calls `onOpen`. */
const PostFrame = ({ author, createdAt, onMenu, onOpen, children }) => {
  const { t } = useTranslation();
  return (
    // Screen readers reach the parts one by one, and open the post by its replies button.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onOpen}
      className="flex-row gap-3 border-b border-hairline pb-1 pe-4 ps-4 pt-3"
    >
      <Avatar name={author.name} url={author.photoUrl} size={40} />
      <View className="flex-1 gap-2">
        <View className="-mb-4 -me-3 -mt-3 flex-row items-center gap-2">
          <Text variant="title" bold numberOfLines={1} className="shrink">
            {personName(author)}
          </Text>
          <Text variant="meta" className="shrink-0 grow">
            {formatWhen(createdAt)}
          </Text>
          <IconButton
            icon="ellipsis-horizontal"
            size={18}
            color="secondary"
            label={t('posting.options', { name: personName(author) })}
            onPress={onMenu}
          />
        </View>
        {children}
      </View>
    </Pressable>
  );
};

export default PostFrame;
