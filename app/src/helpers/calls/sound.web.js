import { renderTone } from './tones';

/** A browser chooses the loudspeaker or the headset itself. */
export const HAS_EARPIECE = false;

export const RINGS_IN_BACKGROUND = true;

const loop = (name) => {
  const src = URL.createObjectURL(new Blob([renderTone(name)], { type: 'audio/wav' }));
  const player = Object.assign(new Audio(), { src, loop: true });
  // A page that has never been touched may make no sound. The call still shows.
  player.play().catch(() => {});
  return () => {
    player.pause();
    URL.revokeObjectURL(src);
  };
};

export const ring = () => loop('ring');

export const ringBack = () => loop('ringback');

/** A phone's browser loses the microphone when the screen sleeps. */
export const holdCallSound = () => {
  const lock = navigator.wakeLock?.request('screen').catch(() => {});
  return () => lock?.then((held) => held?.release());
};

export const setSpeaker = () => {};

export const hasHeadset = async () => false;
