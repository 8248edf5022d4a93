import { useTranslation } from 'react-i18next';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useLibrary } from '../../controllers/utilities';
import UtilityRow from './UtilityRow';

const renderItem = ({ item }) => <UtilityRow utility={item} />;

const Library = () => {
  const { t } = useTranslation();
  const library = useLibrary();
  return (
    <Screen title={t('utilities.title')}>
      <PagedList
        query={library}
        renderItem={renderItem}
        empty={{ icon: 'school-outline', message: t('utilities.none') }}
        header={
          <Text color="secondary" className="px-4 pt-4">
            {t('utilities.hint')}
          </Text>
        }
      />
    </Screen>
  );
};

export default Library;
