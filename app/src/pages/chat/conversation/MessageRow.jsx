import clsx from 'clsx';
import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageText } from '../../../controllers/chat/wording';
import { formatDay } from '../../../helpers/format';
import { isOwnMessage } from './author';
import Bubble from './Bubble';
import Divider from './Divider';
import Failure from './Failure';
import Reactions from './Reactions';
import SwipeToReply from './SwipeToReply';

const MessageRow = ({ message, earlier, peerName, isFirstUnread, isHighlighted, actions }) => {
  const { t } = useTranslation();
  const isOwn = isOwnMessage(message);
  const startsDay = !earlier || !moment(message.sentAt).isSame(earlier.sentAt, 'day');
  const startsRun = startsDay || isFirstUnread || earlier.senderId !== message.senderId || earlier.kind === 'system';

  return (
    <View>
      {startsDay && <Divider text={formatDay(message.sentAt)} />}
      {isFirstUnread && <Divider strong text={t('chat.unreadFromHere')} />}
      {message.kind === 'system' ? (
        <Divider text={messageText(message)} />
      ) : (
        <SwipeToReply enabled={Boolean(message.seq) && !message.removal} onReply={() => actions.reply(message)}>
          <View
            testID="message"
            className={clsx(
              'px-3 py-px',
              startsRun && 'mt-2',
              isOwn ? 'items-end' : 'items-start',
              isHighlighted && 'bg-warning',
            )}
          >
            <Bubble message={message} isOwn={isOwn} startsRun={startsRun} peerName={peerName} actions={actions} />
            {message.reactions?.length > 0 && !message.removal && <Reactions message={message} actions={actions} />}
            {message.status === 'failed' && <Failure message={message} />}
          </View>
        </SwipeToReply>
      )}
    </View>
  );
};

export default memo(MessageRow);
