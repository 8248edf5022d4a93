import { useTranslation } from 'react-i18next';
import Avatar from '../../../../components/Avatar';
import PagedList from '../../../../components/PagedList';
import Row from '../../../../components/Row';
import Sheet from '../../../../components/Sheet';
import { useMembers } from '../../../../controllers/chat/groups';
import { statusOf } from '../../../../../../domain/chat/messages.js';
import StatusTicks from '../../StatusTicks';

/** How far one of my messages has got with each member of a group. */
const ReadBy = ({ chat, message: { seq, senderId }, onClose }) => {
  const { t } = useTranslation();
  const members = useMembers(chat.id, { staleTime: 0 });
  const readers = members.data
    ?.filter(({ id, joinedSeq }) => id !== senderId && joinedSeq < seq)
    .sort((one, other) => other.readSeq - one.readSeq || other.deliveredSeq - one.deliveredSeq);

  const drawReader = ({ item: { name, photoUrl, deliveredSeq, readSeq } }) => {
    const status = statusOf(seq, { othersDeliveredSeq: deliveredSeq, othersReadSeq: readSeq });
    return (
      <Row
        start={<Avatar name={name} url={photoUrl} size={40} />}
        title={name}
        value={t(`chat.status.${status}`)}
        end={<StatusTicks status={status} />}
      />
    );
  };

  return (
    <Sheet tall title={t('chat.readBy')} onClose={onClose}>
      <PagedList
        query={members}
        items={readers}
        renderItem={drawReader}
        empty={{ icon: 'people-outline', message: t('chat.nobodyElse') }}
      />
    </Sheet>
  );
};

export default ReadBy;
