import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { startCall } from '../../controllers/calls/actions';
import { describeCall } from '../../controllers/calls/wording';
import { engineIfRunning } from '../../controllers/chat/engine';
import { useCall } from '../../repository/call';

/** A `call` message. One that is still going on can be joined, and tapping one that has ended calls again. */
const CallRecord = ({ message }) => {
  const { t } = useTranslation();
  const { id, isVideo, outcome } = message.call;
  const { title, detail, isMissed } = describeCall(message);
  const isInIt = useCall(({ call }) => call?.id === id && Boolean(call.seat) && call.phase !== 'ended');
  const call = (callId) => startCall(engineIfRunning().chatOf(message.conversationId), { isVideo, callId });
  const Frame = outcome ? Touchable : View;

  return (
    <Frame className="min-w-[190px] gap-2 p-1.5 pb-0" {...(outcome && { onPress: () => call() })}>
      <View className="min-h-11 flex-row items-center gap-2.5">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-surface">
          <Icon name={isVideo ? 'videocam' : 'call'} size={19} color={isMissed ? 'error' : 'primary'} />
        </View>
        <View className="shrink">
          <Text bold color={isMissed ? 'error' : 'heading'}>
            {title}
          </Text>
          <Text variant="meta" color="body">
            {detail}
          </Text>
        </View>
      </View>
      {!outcome && !isInIt && <Button small title={t('calls.join')} onPress={() => call(id)} />}
    </Frame>
  );
};

export default CallRecord;
