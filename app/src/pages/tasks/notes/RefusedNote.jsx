import { useTranslation } from 'react-i18next';
import { addNote, noteList } from '../../../controllers/tasks/notes';
import { newId } from '../../../helpers/ids';
import { toast } from '../../../helpers/toast';
import RefusedChange from '../RefusedChange';

/** Text that could not go into its note, perhaps because that was deleted meanwhile, can become a note of one's own. */
const RefusedNote = ({ chatId }) => {
  const { t } = useTranslation();
  const keep = {
    icon: 'document-text-outline',
    label: t('notes.keep'),
    suits: ({ body }) => body?.text !== undefined,
    onPress: (text) => addNote({ id: newId() }, text).then(() => toast(t('notes.kept'))),
  };
  return <RefusedChange lists={[noteList(chatId)]} keep={keep} />;
};

export default RefusedNote;
