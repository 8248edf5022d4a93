import { Platform } from 'react-native';

// iOS refuses to show a modal, a picker or the share sheet while the last modal is still leaving, and never tries again.
const EXIT_MS = { instant: 100, animated: 450 };

let goneAt = 0;

export const noteModalExit = (isAnimated) => {
  if (Platform.OS === 'ios') goneAt = Math.max(goneAt, Date.now() + EXIT_MS[isAnimated ? 'animated' : 'instant']);
};

/** Runs `show` at once, or when the last modal has gone. Returns the timer, if it waits. */
export const afterModalExit = (show) => {
  const wait = Math.min(goneAt - Date.now(), EXIT_MS.animated);
  return wait > 0 ? setTimeout(show, wait) : void show();
};
