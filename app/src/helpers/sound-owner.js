import { create } from 'zustand';

const useSoundOwner = create(() => ({ isCall: false }));

/** While this holds, nothing else may record or change the audio mode: that would cut the call's microphone. */
export const callOwnsSound = () => useSoundOwner.getState().isCall;

export const setCallOwnsSound = (isCall) => useSoundOwner.setState({ isCall });

/** Players pause here when a call rings or starts. */
export const onCallTakingSound = (pause) =>
  useSoundOwner.subscribe((now, before) => now.isCall && !before.isCall && pause());
