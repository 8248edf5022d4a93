import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';

const BlockedNotice = ({ me }) => {
  const { t } = useTranslation();
  return (
    me.isBlocked && <Notice tone="warning" icon="ban-outline" message={t('errors.account_blocked')} className="" />
  );
};

export default BlockedNotice;
