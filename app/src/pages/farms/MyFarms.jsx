import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useMyFarms } from '../../controllers/farms';
import FarmRow from './FarmRow';

const MyFarms = ({ navigation }) => {
  const { t } = useTranslation();
  const farms = useMyFarms();
  const edit = (id) => navigation.navigate('FarmEditor', { id });
  return (
    <Screen title={t('farms.mine')} footer={<Button icon="add" title={t('farms.add')} onPress={() => edit('new')} />}>
      <PagedList
        query={farms}
        renderItem={({ item }) => <FarmRow farm={item} onPress={() => edit(item.id)} />}
        empty={{ icon: 'leaf-outline', message: t('farms.noneMine') }}
      />
    </Screen>
  );
};

export default MyFarms;
