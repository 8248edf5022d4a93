import { useTranslation } from 'react-i18next';
import { useTaskChatById } from '../../../controllers/tasks/chat';
import { useRound } from '../../../controllers/tasks/rounds';
import Absent from '../Absent';
import RoundFields from './RoundFields';

/** Edits a round, or starts one when `roundId` is `new`. */
const RoundForm = ({ route }) => {
  const { t } = useTranslation();
  const { id, roundId } = route.params;
  const chat = useTaskChatById(id);
  const query = useRound(id, roundId);
  if (!chat.data || (roundId !== 'new' && !query.item)) {
    return <Absent title={t('rounds.round')} queries={[chat, query]} code="round_gone" />;
  }
  return <RoundFields chat={chat.data} round={query.item} />;
};

export default RoundForm;
