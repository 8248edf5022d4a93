import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import JobFacts from '../../components/posting/JobFacts';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import EntryStatus from './EntryStatus';

const JobRow = ({ entry }) => {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Job', { id: entry.id })}
      className="flex-row gap-3 border-b border-hairline px-4 py-3"
    >
      <View className="h-10 w-10 items-center justify-center rounded-card bg-tint">
        <Icon name="briefcase-outline" size={20} color="onTint" />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="title" bold numberOfLines={2}>
          {entry.title}
        </Text>
        <Text numberOfLines={2}>{entry.description}</Text>
        <JobFacts job={entry} />
        <EntryStatus entry={entry} />
      </View>
    </Touchable>
  );
};

export default memo(JobRow);
