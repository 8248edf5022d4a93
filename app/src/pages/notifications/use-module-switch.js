import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/dialogs';
import { offerNotifications } from '../../controllers/alerts';
import { changeModule } from '../../controllers/notification-settings';
import { useResource } from '../../controllers/queries';
import { queueWrite } from '../../controllers/writes';
import { toast, toastError } from '../../helpers/toast';
import { useMe } from '../../repository/session';

/** Gives `switchModule(module, enabled)`. A seller who turns Market off is then asked about their open stall. */
export const useModuleSwitch = () => {
  const { t } = useTranslation();
  const isSeller = useMe()?.roles.includes('seller');
  const stall = useResource('market', '/me/stall', { enabled: isSeller }).data?.stall;

  const offerToClose = async () => {
    const words = (key) => t(`notifications.closeStall.${key}`);
    if (
      !(await confirm({
        title: words('title'),
        message: words('message'),
        action: words('close'),
        cancel: words('keep'),
      }))
    )
      return;
    await queueWrite({ module: 'market', method: 'patch', path: `/stalls/${stall.id}`, body: { isOpen: false } });
    toast(words('closed'));
  };

  return (module, enabled) => {
    changeModule(module, { enabled });
    if (enabled) offerNotifications();
    else if (module === 'market' && stall?.isOpen) offerToClose().catch(toastError);
  };
};
