import { create } from 'zustand';

/** What this device does within a call. `links` is by user id: `{isConnected, stream, isStalled, isPoor}`. */
export const FRESH_STAGE = {
  isMinimized: false,
  isMuted: false,
  isSpeakerOn: false,
  preview: null,
  facing: 'user',
  canFlip: false,
  cameraError: null,
  links: {},
  bytes: 0,
};

/** `call` is the state of `domain/calls/machine.js`. Nothing here is stored. */
export const useCall = create(() => ({ call: null, ...FRESH_STAGE }));

export const currentCall = () => useCall.getState().call;
