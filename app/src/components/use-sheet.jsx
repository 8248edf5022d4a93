import { useCallback, useState } from 'react';

/** `[sheet, openSheet]`. Draw `sheet` anywhere; `openSheet(Component, props)` shows one and gives it `onClose`. */
export const useSheet = () => {
  const [shown, setShown] = useState(null);
  const openSheet = useCallback((Component, props) => setShown({ Component, props }), []);
  const close = () => setShown((now) => (now === shown ? null : now));
  return [shown && <shown.Component {...shown.props} onClose={close} />, openSheet];
};
