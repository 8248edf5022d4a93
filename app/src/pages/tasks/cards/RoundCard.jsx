import { useTranslation } from 'react-i18next';
import { useTaskChatById } from '../../../controllers/tasks/chat';
import { useRound } from '../../../controllers/tasks/rounds';
import RoundRow from '../rounds/RoundRow';
import { useToday } from '../use-today';
import CardFrame from './CardFrame';

const RoundCard = ({ data, message }) => {
  const { t } = useTranslation();
  const chat = useTaskChatById(message.conversationId).data;
  const query = useRound(message.conversationId, data.id);
  const today = useToday(chat?.timeZone);
  return (
    <CardFrame caption={t('rounds.round')} title={data.title} query={query} goneCode="round_gone">
      {chat && query.item && <RoundRow round={query.item} me={chat.me} today={today} className="pe-3 ps-0.5" />}
    </CardFrame>
  );
};

export default RoundCard;
