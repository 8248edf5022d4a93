import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { starterList } from '../../../../../domain/starter.js';
import Button from '../../../components/Button';
import Chips from '../../../components/Chips';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import { forgetSearches, useRecentSearches } from '../../../controllers/discovery';

const IDEAS = 10;

/** What to tap instead of typing: her own last searches, and the country's everyday goods. */
const Suggestions = ({ country, onPick }) => {
  const { t, i18n } = useTranslation();
  const recent = useRecentSearches();
  const ideas = starterList(country, i18n.language).slice(0, IDEAS);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {recent.length > 0 && (
        <SectionTitle
          title={t('discovery.recent')}
          end={<Button small variant="text" title={t('common.clear')} onPress={forgetSearches} className="-me-4" />}
        />
      )}
      {recent.map((text) => (
        <Row key={text} icon="time-outline" title={text} end={null} onPress={() => onPick(text)} />
      ))}
      <SectionTitle title={t('discovery.ideas')} />
      <View className="px-4">
        <Chips
          wrap
          options={ideas.map(({ title }) => ({ value: title, label: title }))}
          onChange={(title) => onPick(title.split(' (')[0])}
        />
      </View>
    </ScrollView>
  );
};

export default Suggestions;
