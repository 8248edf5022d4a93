import { useTranslation } from 'react-i18next';
import Awaited from '../../components/Awaited';
import { useFarm } from '../../controllers/farms';
import FarmForm from './FarmForm';

/** `id` is `new` for a farm that is being added. */
const FarmEditor = ({ route: { params } }) => {
  const { t } = useTranslation();
  const isNew = params.id === 'new';
  const query = useFarm(isNew ? null : params.id);
  if (isNew) return <FarmForm />;
  return (
    <Awaited title={t('farms.edit')} query={query}>
      {(farm) => <FarmForm farm={farm} />}
    </Awaited>
  );
};

export default FarmEditor;
