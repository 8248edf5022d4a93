import { View } from 'react-native';
import Text from './Text';

/** A tinted cover with an overlapping `avatar`, and a name. `end` sits across from the avatar. */
const ProfileHead = ({ avatar, name, note, end, children }) => (
  <View>
    <View className="h-16 bg-tint" />
    <View className="gap-2 px-4 pb-3">
      <View className="-mt-10 flex-row items-end justify-between">
        <View className="rounded-full bg-surface p-1">{avatar}</View>
        <View>{end}</View>
      </View>
      <View>
        <Text variant="header">{name}</Text>
        {Boolean(note) && <Text color="secondary">{note}</Text>}
      </View>
      {children}
    </View>
  </View>
);

export default ProfileHead;
