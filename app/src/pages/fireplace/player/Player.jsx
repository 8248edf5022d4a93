import { useNavigation } from '@react-navigation/native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { useLatest } from '../../../components/use-latest';
import { callOwnsSound, onCallTakingSound } from '../../../helpers/sound-owner';
import { limitVideoCache } from '../../../helpers/video-cache';
import { pauseVoice } from '../../../helpers/voice-player';

limitVideoCache();

const FILL = { position: 'absolute', width: '100%', height: '100%' };

// Whatever is fetched ahead is wasted when the viewer leaves.
const fetchLittleAhead = (player) => {
  player.bufferOptions = { preferredForwardBufferDuration: 15 };
};

/**
 * Plays `uri` with the platform's controls, only while its screen is in front, so two never play at once.
 * `place` is a ref of `{seconds, isPlaying}`, which carries over to the player of another quality.
 */
const Player = ({ uri, place, onError }) => {
  const navigation = useNavigation();
  const fail = useLatest(onError);
  const player = useVideoPlayer({ uri, useCaching: uri.startsWith('http') }, fetchLittleAhead);

  // A layout effect is cleaned up before the player is released.
  useLayoutEffect(
    () => () => {
      place.current = { seconds: player.currentTime, isPlaying: player.playing };
    },
    [player, place],
  );

  useEffect(() => {
    let startsWhenReady = place.current.isPlaying && navigation.isFocused() && !callOwnsSound();
    const pause = () => {
      startsWhenReady = false;
      player.pause();
    };
    // A browser throws if a video is paused between being told to play and being able to.
    const onStatus = ({ status }) => {
      if (status === 'error') fail();
      if (status !== 'readyToPlay' || !startsWhenReady) return;
      startsWhenReady = false;
      pauseVoice();
      player.play();
    };
    const subscriptions = [
      player.addListener('statusChange', onStatus),
      AppState.addEventListener('change', (state) => state === 'background' && pause()),
    ];
    const stops = [navigation.addListener('blur', pause), onCallTakingSound(pause)];
    player.currentTime = place.current.seconds;
    onStatus(player);
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      stops.forEach((stop) => stop());
    };
  }, [player, place, navigation, fail]);

  return <VideoView player={player} nativeControls playsInline contentFit="contain" style={FILL} />;
};

export default Player;
