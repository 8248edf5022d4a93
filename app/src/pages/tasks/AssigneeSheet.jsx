import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldForSearch } from '../../../../domain/text.js';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import { useMembers } from '../../controllers/chat/groups';
import { myself } from '../../controllers/tasks/tasks';
import { byName } from '../../helpers/person-name';

/** Picks a member, or null for anyone. The user can pick themselves even when the members cannot be loaded. */
const AssigneeSheet = ({ chat, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const members = useMembers(chat.id);
  const [search, setSearch] = useState('');
  const me = myself();
  const wanted = foldForSearch(search);
  const others = (members.data ?? [])
    .filter(({ id, name }) => id !== me.id && (!wanted || foldForSearch(name).includes(wanted)))
    .sort(byName);

  const drawRow = (person, title = person.name) => (
    <Row
      label={title}
      title={title}
      start={<Avatar name={person?.name} url={person?.photoUrl} icon={person ? undefined : 'people'} size={36} />}
      end={person?.id === value?.id ? <Icon name="checkmark" color="primary" /> : null}
      onPress={() => {
        onChange(person && { id: person.id, name: person.name, photoUrl: person.photoUrl });
        onClose();
      }}
    />
  );

  return (
    <Sheet tall title={t('tasks.assignee')} onClose={onClose}>
      <SearchField
        className="mx-4 mb-2"
        placeholder={t('tasks.searchMembers')}
        value={search}
        onChangeText={setSearch}
      />
      <PagedList
        query={members}
        items={others}
        header={
          <>
            {drawRow(null, t('tasks.anyone'))}
            {drawRow(me, t('tasks.me', { name: me.name }))}
          </>
        }
        renderItem={({ item }) => drawRow(item)}
        empty={wanted ? { icon: 'search', message: t('tasks.noMember') } : undefined}
      />
    </Sheet>
  );
};

export default AssigneeSheet;
