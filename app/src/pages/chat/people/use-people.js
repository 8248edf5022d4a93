import { useMemo } from 'react';
import { parsePhone, formatPhone } from '../../../../../domain/phone.js';
import { foldForSearch } from '../../../../../domain/text.js';
import { useSettled } from '../../../components/use-settled';
import { useChats } from '../../../controllers/chat/hooks';
import { useContacts, usePersonByPhone } from '../../../controllers/people';
import { inDigitOrder } from '../../../helpers/i18n';
import { useMe } from '../../../repository/session';

const TYPING_MS = 400;

/**
 * Who a search finds, as `{key, name, user?, phone?}`: by name among my chats and contacts, and by exact number among
 * everyone. Someone without `user` has no account, and can be invited.
 */
export const usePeople = (search) => {
  const me = useMe();
  const { chats } = useChats();
  const contacts = useContacts();
  const number = parsePhone(search, me?.country);
  const settled = useSettled(number.e164, TYPING_MS);
  const found = usePersonByPhone(settled === number.e164 ? settled : undefined);

  const known = useMemo(() => {
    const fromChats = chats
      .filter(({ peer }) => peer && !peer.isDeleted)
      .map(({ peer }) => ({ name: peer.name, user: peer }));
    // A name from the phone book wins over the one on the account.
    const byKey = new Map(
      [...fromChats, ...(contacts.data ?? [])].map((person) => [person.user?.id ?? person.phone, person]),
    );
    return [...byKey].map(([key, person]) => ({ ...person, key, words: foldForSearch(person.name) }));
  }, [chats, contacts.data]);

  const wanted = foldForSearch(search);
  const isNumber = Boolean(wanted) && !['phone_characters', 'phone_empty'].includes(number.error);
  if (!isNumber) return { contacts, people: known.filter(({ words }) => words.includes(wanted)) };
  if (number.error) return { contacts, people: [], problem: number };
  if (number.e164 === me.phone) return { contacts, people: [], problem: { code: 'cannot_message_self' } };
  if (found.data === undefined) return { contacts, people: [], problem: found.error, isLooking: !found.error };

  const { e164: phone } = number;
  const user = found.data ?? undefined;
  return {
    contacts,
    people: [{ key: user?.id ?? phone, name: user?.name ?? inDigitOrder(formatPhone(phone, me.country)), user, phone }],
  };
};
