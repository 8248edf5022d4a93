import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

const EmptyTab = ({ route }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t(`tabs.${route.name.toLowerCase()}`)}>
      <EmptyState icon="leaf-outline" message={t('tabs.empty')} />
    </Screen>
  );
};

export default EmptyTab;
