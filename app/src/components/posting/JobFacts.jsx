import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../helpers/format';
import Icon from '../Icon';
import Text from '../Text';

const JobFacts = ({ job: { location, closesOn } }) => {
  const { t } = useTranslation();
  const facts = {
    'location-outline': location,
    'calendar-outline': t('communities.job.until', { date: formatDate(closesOn) }),
  };
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {Object.entries(facts).map(([icon, words]) => (
        <View key={icon} className="shrink flex-row items-center gap-1">
          <Icon name={icon} size={16} color="secondary" />
          <Text color="secondary" className="shrink">
            {words}
          </Text>
        </View>
      ))}
    </View>
  );
};

export default JobFacts;
