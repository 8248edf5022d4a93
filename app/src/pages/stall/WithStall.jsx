import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Resource from '../../components/Resource';
import Screen from '../../components/Screen';
import { useMyStall } from '../../controllers/my-stall';

/** Draws `children({stall, products, isLive})`, or else the wait for them, or what someone `without` a stall sees. */
const WithStall = ({ without, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMyStall();
  if (query.data?.stall) return children(query.data);
  if (query.data && without) return without;

  const action = { title: t('myStall.open'), onPress: () => navigation.popTo('MyStall') };
  return (
    <Screen title={t('myStall.title')}>
      <Resource query={query}>
        {() => <EmptyState icon="storefront-outline" message={t('myStall.none')} action={action} />}
      </Resource>
    </Screen>
  );
};

export default WithStall;
