import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../helpers/i18n';
import { confirm } from './dialogs';

/** Asks before a screen with unsaved changes is left. Call what it returns after a save, just before leaving. */
export const useLeaveGuard = (unsaved) => {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = { title: t('common.discardTitle'), action: t('common.discard'), destructive: true };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
};
