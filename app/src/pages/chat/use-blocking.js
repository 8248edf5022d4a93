import { confirm } from '../../components/dialogs';
import { useBlockedPeople, useSetBlocked } from '../../controllers/blocks';
import { t } from '../../helpers/i18n';
import { toastError } from '../../helpers/toast';

/** Whether I have blocked someone, and `toggle`, which asks before blocking. */
export const useBlocking = (person) => {
  const blocked = useBlockedPeople({ enabled: Boolean(person) });
  const setBlocked = useSetBlocked();
  const isBlocked = blocked.items.some(({ id }) => id === person?.id);
  const toggle = async () => {
    const question = {
      title: t('chat.blockTitle', { name: person.name }),
      message: t('chat.blockHint'),
      action: t('chat.block'),
      destructive: true,
    };
    if (isBlocked || (await confirm(question)))
      setBlocked.mutate({ userId: person.id, blocked: !isBlocked }, { onError: toastError });
  };
  return { isBlocked, toggle };
};
