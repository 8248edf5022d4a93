import { useTranslation } from 'react-i18next';
import Awaited from '../../../components/Awaited';
import { useService } from '../../../controllers/services';
import ServiceForm from './ServiceForm';

/** `id` is `new` for a service that is being added. */
const Editor = ({ route: { params } }) => {
  const { t } = useTranslation();
  const isNew = params.id === 'new';
  const query = useService(isNew ? null : params.id);
  if (isNew) return <ServiceForm />;
  return (
    <Awaited title={t('services.edit')} query={query}>
      {(service) => <ServiceForm service={service} />}
    </Awaited>
  );
};

export default Editor;
