import { useEffect, useState } from 'react';
import { confirm } from '../../components/dialogs';
import { offerNotifications } from '../../controllers/alerts';
import { useMyStall } from '../../controllers/my-stall';
import { changeModule } from '../../controllers/notification-settings';
import { changeStall } from '../../controllers/stall-edits';
import { t } from '../../helpers/i18n';
import { toast, toastError } from '../../helpers/toast';

const offerToClose = async () => {
  const say = (key) => t(`notifications.closeStall.${key}`);
  if (!(await confirm({ title: say('title'), message: say('message'), action: say('close'), cancel: say('keep') })))
    return;
  await changeStall({ isOpen: false });
  toast(say('closed'));
};

/** Gives `switchModule(module, enabled)`. A seller who turns Market off is then asked about their open stall. */
export const useModuleSwitch = () => {
  const catalogue = useMyStall().data;
  const [justTurnedOff, setJustTurnedOff] = useState(false);

  // On a slow link the switch may be faster than the stall.
  useEffect(() => {
    if (!justTurnedOff || !catalogue) return;
    setJustTurnedOff(false);
    if (catalogue.stall?.isOpen) offerToClose().catch(toastError);
  }, [justTurnedOff, catalogue]);

  return (module, enabled) => {
    changeModule(module, { enabled });
    if (enabled) offerNotifications();
    if (module === 'market') setJustTurnedOff(!enabled);
  };
};
