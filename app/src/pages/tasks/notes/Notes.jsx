import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import NoteList from './NoteList';

const Notes = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('notes.mine')}>
      <NoteList />
    </Screen>
  );
};

export default Notes;
