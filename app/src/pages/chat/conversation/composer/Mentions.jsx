import { ScrollView } from 'react-native';
import { mentionBeingTyped } from '../../../../../../domain/chat/rich-text.js';
import { foldForSearch } from '../../../../../../domain/text.js';
import Avatar from '../../../../components/Avatar';
import Row from '../../../../components/Row';
import { useMembers } from '../../../../controllers/chat/groups';
import { useMe } from '../../../../repository/session';

const SUGGESTED = 12;

/** The members whose names fit the `@…` being typed. They are fetched only once an @ is. */
const Mentions = ({ chatId, text, cursor, onChoose }) => {
  const me = useMe();
  const typed = mentionBeingTyped(text, cursor);
  const members = useMembers(typed && chatId).data;
  if (!typed || !members) return null;

  const wanted = ` ${foldForSearch(typed.query)}`;
  const fitting = members.filter(({ id, name }) => id !== me?.id && ` ${foldForSearch(name)}`.includes(wanted));
  return (
    <ScrollView keyboardShouldPersistTaps="always" className="max-h-44">
      {fitting.slice(0, SUGGESTED).map(({ id, name, photoUrl }) => (
        <Row
          key={id}
          start={<Avatar name={name} url={photoUrl} size={32} />}
          title={name}
          end={null}
          onPress={() => onChoose({ id, name, start: typed.start })}
        />
      ))}
    </ScrollView>
  );
};

export default Mentions;
