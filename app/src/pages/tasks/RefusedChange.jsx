import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { openMenu } from '../../components/dialogs';
import Notice from '../../components/Notice';
import { outbox } from '../../controllers/outbox';
import { useRefusedWrites } from '../../controllers/tasks/synced-list';
import { copyText } from '../../helpers/clipboard';
import { errorText } from '../../helpers/i18n';
import { toastError } from '../../helpers/toast';

const QUOTED = 40;
const recordIdOf = ({ payload }) => payload.meta.edits[0].record.id;
const quote = (text) => (text.length > QUOTED ? `${text.slice(0, QUOTED)}…` : text).replace(/\s+/g, ' ');

/**
 * Says why a change made on the phone was refused, and keeps its text until the user decides. `keep` is a menu item
 * whose `onPress(text)` saves that text some other way, offered for the writes that `keep.suits`.
 */
const RefusedChange = ({ lists, keep }) => {
  const { t } = useTranslation();
  const refused = useRefusedWrites(lists);
  if (!refused.length) return null;

  const writes = refused.filter((write) => recordIdOf(write) === recordIdOf(refused[0]));
  const { text } = writes.at(-1).payload.meta;
  const discard = () => Promise.all(writes.map(({ id }) => outbox.discard(id)));
  const items = [
    keep?.suits(writes[0].payload) && { ...keep, onPress: () => keep.onPress(text).then(discard, toastError) },
    { icon: 'copy-outline', label: t('tasks.copyText'), onPress: () => copyText(text) },
    {
      icon: 'refresh',
      label: t('common.retry'),
      onPress: () => outbox.retryAll(({ id }) => writes.some((write) => write.id === id)),
    },
    { icon: 'trash-outline', label: t('common.discard'), destructive: true, onPress: discard },
  ];

  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      className="mx-4 my-1 rounded-card"
      message={t('tasks.refused', { text: quote(text), reason: errorText(writes[0].error) })}
      end={<Button small variant="text" title={t('tasks.fix')} onPress={() => openMenu({ items })} />}
    />
  );
};

export default RefusedChange;
