import { View } from 'react-native';
import Chips from '../../../components/Chips';
import PeopleFinder from './PeopleFinder';

/** Ticks several people, and keeps those `chosen` in sight above the search. */
const MemberChooser = ({ chosen, memberIds, onChange }) => {
  const chosenIds = chosen.map(({ id }) => id);
  const remove = (id) => onChange(chosen.filter((person) => person.id !== id));
  return (
    <>
      {chosen.length > 0 && (
        <View className="-mb-2 pt-2">
          <Chips
            options={chosen.map(({ id, name }) => ({ value: id, label: name, icon: 'close' })).reverse()}
            value={chosenIds}
            onChange={remove}
          />
        </View>
      )}
      <PeopleFinder
        chosenIds={chosenIds}
        memberIds={memberIds}
        onChoose={(person) => (chosenIds.includes(person.id) ? remove(person.id) : onChange([...chosen, person]))}
      />
    </>
  );
};

export default MemberChooser;
