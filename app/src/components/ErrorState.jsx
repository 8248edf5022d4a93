import { useTranslation } from 'react-i18next';
import { errorText } from '../helpers/i18n';
import EmptyState from './EmptyState';

/** Without an `error`, it says that there is no connection. */
const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const offline = !error || error.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={offline ? t('common.notSaved') : errorText(error)}
      action={onRetry && { title: t('common.retry'), variant: 'tint', onPress: onRetry }}
    />
  );
};

export default ErrorState;
