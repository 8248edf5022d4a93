import { useState } from 'react';
import { currentPosition } from '../helpers/position';
import { usePositionStore } from '../repository/position';

/** The user's last known `{lat, lng}`, or null. It never asks for permission. */
export const useKnownPosition = () => usePositionStore((state) => state.pin);

export const rememberPosition = ({ lat, lng }) => usePositionStore.setState({ pin: { lat, lng } });

/** `locate()` asks the phone, and resolves as `currentPosition` does. */
export const useLocate = () => {
  const [locating, setLocating] = useState(false);
  const locate = async () => {
    setLocating(true);
    const fix = await currentPosition();
    if (!fix.problem) rememberPosition(fix);
    setLocating(false);
    return fix;
  };
  return { locate, locating };
};
