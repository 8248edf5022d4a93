import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import Spinner from '../../../components/Spinner';
import { CAN_READ_CONTACTS } from '../../../helpers/contacts';
import { errorText } from '../../../helpers/i18n';
import ActionRow from '../ActionRow';

/** Asks for the phone book at the moment that it is wanted, and says what else to do if it is refused. */
const ContactsOffer = ({ contacts: { data, error, isFetching, ask } }) => {
  const { t } = useTranslation();
  if (!CAN_READ_CONTACTS) return null;
  const problem = error ? errorText(error) : data === null && t('chat.contactsRefused');
  return (
    <>
      <ActionRow
        icon={data ? 'refresh' : 'book'}
        title={t(data ? 'chat.refreshContacts' : 'chat.useContacts')}
        subtitle={!data && t('chat.contactsHint')}
        end={isFetching ? <Spinner /> : null}
        onPress={() => isFetching || ask()}
      />
      {problem && <Notice tone="warning" className="mx-4 my-2 rounded-card" message={problem} />}
    </>
  );
};

export default ContactsOffer;
