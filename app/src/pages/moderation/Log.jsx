import { useTranslation } from 'react-i18next';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import { useModerationLog } from '../../controllers/moderation';
import { formatDateTime } from '../../helpers/format';
import { personName } from '../../helpers/person-name';
import { targetIcon, targetName } from './targets';

const Log = ({ scopeId }) => {
  const { t } = useTranslation();
  const log = useModerationLog(scopeId);

  const renderEntry = ({ item: { action, targetType, actor, author, reason, createdAt } }) => {
    const what = [targetName(targetType), author && personName(author)].filter(Boolean).join(' · ');
    const when = `${actor ? personName(actor) : t('moderation.automatic')} · ${formatDateTime(createdAt)}`;
    return (
      <Row
        className="border-b border-hairline"
        icon={targetIcon(targetType)}
        title={t(`moderation.actions.${action}`)}
        subtitle={[what, reason && t('moderation.because', { reason }), when].filter(Boolean).join('\n')}
      />
    );
  };

  return (
    <PagedList
      query={log}
      renderItem={renderEntry}
      empty={{ icon: 'list-outline', message: t('moderation.emptyLog') }}
    />
  );
};

export default Log;
