import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '../../components/Text';
import { acceptCall, declineCall } from '../../controllers/calls/actions';
import { CALL_COLORS, kindOf } from './look';
import Portrait from './Portrait';
import RoundControl from './RoundControl';

const LARGE = 72;

const IncomingCall = ({ call }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { title, isVideo, callerName } = call;
  const words = t(`calls.incoming.${kindOf(call)}`);
  useEffect(() => void AccessibilityInfo.announceForAccessibility(`${words}. ${title}`), [words, title]);

  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom + 40 }}>
      <Portrait call={call}>
        <Text variant="title" color={CALL_COLORS.soft} className="text-center">
          {words}
        </Text>
        {Boolean(callerName) && (
          <Text color={CALL_COLORS.soft} className="text-center">
            {t('calls.from', { name: callerName })}
          </Text>
        )}
      </Portrait>
      <View className="w-full max-w-[420px] flex-row gap-2 self-center px-4">
        <RoundControl icon="call" tone="end" size={LARGE} caption={t('calls.decline')} onPress={declineCall} />
        {isVideo && (
          <RoundControl
            icon="videocam-off"
            size={LARGE}
            caption={t('calls.acceptVoice')}
            onPress={() => acceptCall({ withCamera: false })}
          />
        )}
        <RoundControl
          icon={isVideo ? 'videocam' : 'call'}
          tone="accept"
          size={LARGE}
          caption={t('calls.accept')}
          onPress={() => acceptCall({ withCamera: isVideo })}
        />
      </View>
    </View>
  );
};

export default IncomingCall;
