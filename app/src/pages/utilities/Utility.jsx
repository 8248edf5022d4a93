import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Resource from '../../components/Resource';
import Screen from '../../components/Screen';
import { saveProgress, useInstalled, useUtilityPage } from '../../controllers/utilities';
import { SchemeContext } from '../../helpers/theme';
import Sandbox from './Sandbox';

const Utility = ({ route, navigation }) => {
  const { t } = useTranslation();
  const utility = useInstalled(route.params.id);
  const query = useUtilityPage(utility, useContext(SchemeContext) === 'dark');

  if (!utility) {
    const action = { title: t('utilities.toLibrary'), onPress: () => navigation.popTo('Utilities') };
    return (
      <Screen title={t('utilities.title')}>
        <EmptyState icon="download-outline" message={t('utilities.notHere')} action={action} />
      </Screen>
    );
  }
  const save = (message) => saveProgress(utility.id, message);
  return (
    <Screen title={utility.title}>
      <Resource query={query}>
        {(page) => page && <Sandbox page={page} title={utility.title} onMessage={save} />}
      </Resource>
    </Screen>
  );
};

export default Utility;
