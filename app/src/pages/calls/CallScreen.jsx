import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { minimizeCall } from '../../controllers/calls/actions';
import { errorText } from '../../helpers/i18n';
import { useCall } from '../../repository/call';
import CallStatus from './CallStatus';
import Controls from './Controls';
import GroupGrid from './GroupGrid';
import { CALL_COLORS, kindOf } from './look';
import { isVideoPaused, pictureOf } from './picture-of';
import Portrait from './Portrait';
import Video from './Video';

const CLEAR = ['transparent', 'transparent'];

const CallScreen = ({ call }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { links, preview, facing, cameraError } = useCall();
  const { others, phase } = call;

  const isGrid = others.length > 1;
  const partner = isGrid ? undefined : others[0];
  const theirs = pictureOf(partner, links[partner?.id]);
  const own = preview && <Video stream={preview} isMirrored={facing === 'user'} isOnTop={Boolean(partner)} />;
  // Until someone answers, callers see themselves.
  const backdrop = theirs ? <Video stream={theirs} /> : others.length === 0 && own;
  const shade = backdrop ? CALL_COLORS.shade : CLEAR;
  const hasPortrait = !isGrid && !backdrop;

  const notes = [
    cameraError && phase !== 'ended' && errorText(cameraError),
    preview && Object.values(links).some(({ isPoor }) => isPoor) && t('calls.weakLink'),
    isVideoPaused(partner, links[partner?.id]) && t('calls.videoPaused'),
    partner?.isMuted && t('calls.muted', { name: partner.name }),
  ].filter(Boolean);

  return (
    <View className="flex-1">
      {backdrop}
      <LinearGradient
        colors={shade}
        locations={[0.55, 1]}
        style={{ paddingTop: top + 8, paddingBottom: backdrop ? 56 : 12 }}
      >
        <View className="min-h-11 flex-row items-start px-2">
          <View className="w-11">
            {phase !== 'ended' && (
              <IconButton icon="chevron-down" color="white" label={t('calls.toChat')} onPress={minimizeCall} />
            )}
          </View>
          <View className="me-11 min-h-11 flex-1 items-center justify-center">
            {hasPortrait ? (
              <Text color={CALL_COLORS.soft}>{t(`calls.${kindOf(call)}`)}</Text>
            ) : (
              <>
                <Text variant="header" role="heading" numberOfLines={1}>
                  {call.title}
                </Text>
                <CallStatus call={call} />
              </>
            )}
          </View>
        </View>
      </LinearGradient>

      <View className="flex-1">
        {isGrid && <GroupGrid others={others} />}
        {hasPortrait && (
          <Portrait call={call}>
            {call.isGroup && partner && <Text color={CALL_COLORS.soft}>{partner.name}</Text>}
            <CallStatus call={call} variant="title" />
          </Portrait>
        )}
        {partner && own && (
          <View className="absolute bottom-0 end-4 h-32 w-24 overflow-hidden rounded-card border border-white/30 bg-black">
            {own}
          </View>
        )}
      </View>

      <LinearGradient
        colors={[...shade].reverse()}
        locations={[0, 0.3]}
        style={{ paddingTop: 24, paddingBottom: bottom + 24, gap: 12 }}
      >
        {notes.map((note) => (
          <View key={note} role="status" className="mx-4 self-center rounded-sheet bg-black/60 px-3 py-1.5">
            <Text color="white" className="text-center">
              {note}
            </Text>
          </View>
        ))}
        <Controls />
      </LinearGradient>
    </View>
  );
};

export default CallScreen;
