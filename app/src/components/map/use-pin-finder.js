import { useState } from 'react';
import { useLocate } from '../../controllers/position';
import { useLatest } from '../use-latest';

const ROUGH_METRES = 500;

/**
 * One tap for a pin. `find()` asks the phone and calls `onPin`; when it is refused, has no fix or only a rough one,
 * `picker` turns into props for a PinPicker. `choose()` opens that directly.
 */
export const usePinFinder = (onPin, { roughWillDo } = {}) => {
  const { locate, locating } = useLocate();
  const [opened, setOpened] = useState(null);
  // The form may have changed while the phone was looking.
  const deliver = useLatest(onPin);
  const settle = useLatest(({ problem, accuracy, lat, lng }) => {
    if (opened) return;
    if (problem) setOpened({ problem });
    else if (accuracy > ROUGH_METRES && !roughWillDo) setOpened({ problem: 'rough', value: { lat, lng } });
    else deliver({ lat, lng });
  });

  const onClose = () => setOpened(null);
  const onPick = (pin) => {
    onClose();
    deliver(pin);
  };
  return {
    locating,
    find: async () => settle(await locate()),
    choose: () => setOpened({}),
    picker: opened && { ...opened, onPick, onClose },
  };
};
