import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { formatPhone } from '../../../../../domain/phone.js';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import EmptyState from '../../../components/EmptyState';
import Row from '../../../components/Row';
import SearchField from '../../../components/SearchField';
import Skeleton from '../../../components/Skeleton';
import { errorText, inDigitOrder } from '../../../helpers/i18n';
import { linkTo } from '../../../helpers/links';
import { shareText } from '../../../helpers/share';
import { useMe } from '../../../repository/session';
import ContactsOffer from './ContactsOffer';
import { usePeople } from './use-people';

/** Finds people by name or number. With `chosenIds` they are ticked, and those in `memberIds` cannot be. */
const PeopleFinder = ({ top, chosenIds, memberIds = [], onChoose }) => {
  const { t } = useTranslation();
  const me = useMe();
  const [search, setSearch] = useState('');
  const { contacts, people, problem, isLooking } = usePeople(search);
  const invite = () => shareText(t('chat.invitation', { link: linkTo('/') }));

  const drawPerson = ({ item: { name, user, phone } }) => {
    const row = {
      start: <Avatar name={name} url={user?.photoUrl} icon={user ? undefined : 'person'} size={44} />,
      title: name,
      subtitle: phone && inDigitOrder(formatPhone(phone, me?.country)),
    };
    if (!user) {
      return (
        <Row
          {...row}
          subtitle={t('chat.notRegistered')}
          end={<Button small variant="tint" title={t('chat.invite')} onPress={invite} />}
        />
      );
    }
    if (!chosenIds) return <Row {...row} onPress={() => onChoose(user)} />;
    const isMember = memberIds.includes(user.id);
    const choose = () => {
      setSearch('');
      onChoose(user);
    };
    return (
      <ChoiceRow
        many
        {...row}
        {...(isMember && { subtitle: t('chat.alreadyMember'), disabled: true })}
        checked={isMember || chosenIds.includes(user.id)}
        onPress={choose}
      />
    );
  };

  const hint = search ? t('chat.nobodyNamed') : t('chat.findHint');
  return (
    <>
      <SearchField
        className="mx-4 mb-2 mt-3"
        placeholder={t('chat.nameOrNumber')}
        value={search}
        onChangeText={setSearch}
      />
      <FlatList
        data={people}
        keyExtractor={({ key }) => key}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        renderItem={drawPerson}
        ListHeaderComponent={
          search ? null : (
            <>
              {top}
              <ContactsOffer contacts={contacts} />
            </>
          )
        }
        ListEmptyComponent={
          isLooking ? (
            <Skeleton rows={1} />
          ) : (
            <EmptyState icon="call-outline" message={problem ? errorText(problem) : hint} />
          )
        }
      />
    </>
  );
};

export default PeopleFinder;
