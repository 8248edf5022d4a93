import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isEngaged } from '../../../../domain/calls/machine.js';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { hangUp, showCall, toggleMute } from '../../controllers/calls/actions';
import { useCall } from '../../repository/call';
import { CALL_COLORS, HUNG_UP } from './look';
import { useCallStatus } from './use-call-status';

/** The call, while the user looks at something else. */
const CallBar = ({ call }) => {
  const { t } = useTranslation();
  const status = useCallStatus(call);
  const isMuted = useCall((stage) => stage.isMuted);
  const hasCamera = useCall(({ preview }) => Boolean(preview));
  const style = { paddingTop: useSafeAreaInsets().top, backgroundColor: CALL_COLORS.ground[0] };

  return (
    <View className="flex-row items-center pe-1" style={style}>
      <StatusBar style="light" />
      <Touchable
        label={t('calls.toCall')}
        onPress={showCall}
        className="min-h-12 flex-1 flex-row items-center gap-2 pe-2 ps-4"
      >
        <Icon name={hasCamera ? 'videocam' : 'call'} size={16} color="white" />
        <Text bold color="white" numberOfLines={1} className="shrink">
          {call.title}
        </Text>
        <Text color={CALL_COLORS.soft} numberOfLines={1} className="max-w-[60%]">
          {status}
        </Text>
      </Touchable>
      {isEngaged(call) && (
        <>
          <IconButton
            icon={isMuted ? 'mic-off' : 'mic-outline'}
            size={20}
            color="white"
            label={t(isMuted ? 'calls.unmute' : 'calls.mute')}
            onPress={toggleMute}
          />
          <Touchable label={t('calls.hangUp')} onPress={hangUp} className="h-12 w-14 items-center justify-center">
            <View
              className="h-8 w-11 items-center justify-center rounded-full"
              style={{ backgroundColor: CALL_COLORS.end }}
            >
              <Icon name="call" size={18} color="white" style={HUNG_UP} />
            </View>
          </Touchable>
        </>
      )}
    </View>
  );
};

export default CallBar;
